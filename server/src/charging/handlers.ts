import type { Handlers } from '../http/handler';

export const chargingHandlers = {} satisfies Handlers;
