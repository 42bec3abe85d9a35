import type { Rule } from '@mileage/core/schemas';
import { addCommuteRules } from '../components/rules/commuteRules';
import { useAction } from '../components/ui';
import { useCall } from './data';

interface RuleList {
  error: unknown;
  setEnabled(rule: Rule, enabled: boolean): void;
  swap(first: Rule, second: Rule): void;
  addCommutes(): void;
}

export function useRuleList(rules: readonly Rule[]): RuleList {
  const call = useCall();
  const { run, busy, error } = useAction((change: () => Promise<unknown>) => change());
  // One at a time: a second tap would be worked out from the list as it was before the first.
  const start = (change: () => Promise<unknown>): void => void (busy || run(change));

  return {
    error,
    setEnabled: (rule, enabled) =>
      start(() => call('updateRule', { params: { id: rule.id }, body: { ...rule, enabled } })),
    swap(first, second) {
      const ids = rules.map((rule) => (rule === first ? second : rule === second ? first : rule).id);
      start(() => call('orderRules', { body: { ids } }));
    },
    addCommutes: () => start(() => addCommuteRules(call, rules)),
  };
}
