import type { Subscription } from '@mileage/core/entitlement';

/** What an account has before a receipt is checked. */
export interface Holding {
  subscription: Subscription | null;
  trialUsed: boolean;
}

export interface Claim extends Holding {
  receipt: string;
  accountId: string;
  now: number;
}

export interface Verifier {
  kind: 'local' | 'store';
  /** Null for a receipt that is false or another account's. Throws if the store cannot be asked. */
  verify(claim: Claim): Promise<Subscription | null>;
}
