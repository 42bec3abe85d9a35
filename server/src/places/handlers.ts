import type { Handlers } from '../http/handler';

export const placeHandlers = {} satisfies Handlers;
