import type { Handlers } from '../http/handler';

export const logHandlers = {} satisfies Handlers;
