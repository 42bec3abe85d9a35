import type { Handlers } from '../http/handler';

export const vehicleHandlers = {} satisfies Handlers;
