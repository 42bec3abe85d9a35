import type { Handlers } from '../http/handler';

export const authHandlers = {} satisfies Handlers;
