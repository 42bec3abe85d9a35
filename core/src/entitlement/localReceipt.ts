import { type Plan, planSchema } from '../schemas';

export const TRIAL_DAYS = 7;

/** What the local version of billing was asked for: a plan, or the account's last purchase again. */
export type LocalOrder = Plan | 'restore';

const LOCAL_ORDERS: LocalOrder[] = [...planSchema.options, 'restore'];

/** Proves no payment, so only a server with `BILLING=local` accepts it. */
export function localReceipt(order: LocalOrder): string {
  return `local:${order}`;
}

export function readLocalReceipt(receipt: string): LocalOrder | null {
  return LOCAL_ORDERS.find((order) => localReceipt(order) === receipt) ?? null;
}
