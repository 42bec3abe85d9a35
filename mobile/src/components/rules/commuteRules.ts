import type { CallApi } from '@mileage/core/api';
import type { Rule } from '@mileage/core/schemas';
import { i18n } from '../../i18n';

const COMMUTES = [
  { key: 'toWork', fromPlace: 'home', toPlace: 'work' },
  { key: 'toHome', fromPlace: 'work', toPlace: 'home' },
] as const;

/** Adds only the directions that no rule has yet, so that trying again doubles nothing. */
export async function addCommuteRules(call: CallApi, rules: readonly Rule[]): Promise<void> {
  for (const { key, fromPlace, toPlace } of COMMUTES) {
    if (rules.some((rule) => rule.fromPlace === fromPlace && rule.toPlace === toPlace)) continue;
    await call('createRule', {
      body: { name: i18n.t(`rules.commute.${key}`), fromPlace, toPlace, purpose: 'commute' },
    });
  }
}
