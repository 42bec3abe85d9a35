import type { Handlers } from '../http/handler';

export const ruleHandlers = {} satisfies Handlers;
