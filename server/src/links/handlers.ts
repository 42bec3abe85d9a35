import type { Handlers } from '../http/handler';

export const linkHandlers = {} satisfies Handlers;
