import type { Entitlement } from '@mileage/core/schemas';
import type { Scope } from '../storage/scope';

export async function readEntitlement(scope: Scope): Promise<Entitlement> {
  return { state: 'none', plan: null, expiresAt: null, trialUsed: false, locked: !scope };
}
