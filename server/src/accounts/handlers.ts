import type { Handlers } from '../http/handler';

export const accountHandlers = {} satisfies Handlers;
