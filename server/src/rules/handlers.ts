import type { Handlers } from '../http/handler';
import { saveTripEdits } from '../log/tripWrites';
import { inSnapshot, writing } from '../storage/scope';
import { runRules } from './ruleRun';
import { createRule, deleteRule, listRules, orderRules, updateRule } from './store';

export const ruleHandlers = {
  listRules: ({ scope }) => listRules(scope),

  createRule: ({ scope, body }) => writing(scope, (scope) => createRule(scope, body)),

  updateRule: ({ scope, params, body }) => writing(scope, (scope) => updateRule(scope, params.id, body)),

  async deleteRule({ scope, params }) {
    await writing(scope, (scope) => deleteRule(scope, params.id));
    return {};
  },

  orderRules: ({ scope, body }) => writing(scope, (scope) => orderRules(scope, body.ids)),

  previewRules: async ({ scope }) => ({ count: await inSnapshot(scope, runRules) }),

  applyRules: async ({ scope }) => ({
    count: await writing(scope, (scope) => runRules(scope, saveTripEdits)),
  }),
} satisfies Handlers;
