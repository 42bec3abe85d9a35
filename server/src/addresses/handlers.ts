import type { Handlers } from '../http/handler';

export const addressHandlers = {} satisfies Handlers;
