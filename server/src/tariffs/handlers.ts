import type { Handlers } from '../http/handler';

export const tariffHandlers = {} satisfies Handlers;
