import type { Handlers } from '../http/handler';

export const profileHandlers = {} satisfies Handlers;
