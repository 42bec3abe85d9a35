import { type Instant, toInstant } from '../calendar';
import type { Rule, Trip } from '../schemas';
import { amend, lastUserEdit } from '../trips';
import { type RuleBook, ruleFinder } from './matching';

function applyRule(trip: Trip, rule: Rule, at: string): Trip {
  const byRule = { by: 'rule', at, ruleName: rule.name } as const;
  let classified = amend(
    trip,
    { purpose: rule.purpose, purposeSource: 'rule', ruleId: rule.id, ruleName: rule.name },
    { field: 'purpose', old: trip.purpose, new: rule.purpose, ...byRule },
  );
  for (const field of ['note', 'client'] as const) {
    const text = rule[field];
    if (!text || trip[field] !== null || lastUserEdit(trip, field)) continue;
    classified = amend(classified, { [field]: text }, { field, old: null, new: text, ...byRule });
  }
  return classified;
}

/** Gives an unclassified trip the purpose of its first matching rule; any other trip comes back as it is. */
export function classifier(book: RuleBook, now: Instant): (trip: Trip) => Trip {
  const findRule = ruleFinder(book);
  const at = toInstant(now);
  return (trip) => {
    const rule = findRule(trip);
    return rule ? applyRule(trip, rule, at) : trip;
  };
}
