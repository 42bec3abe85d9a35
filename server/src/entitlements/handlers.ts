import type { Handlers } from '../http/handler';

export const entitlementHandlers = {} satisfies Handlers;
