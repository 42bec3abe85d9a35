import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { subscriptionSchema } from '@mileage/core/entitlement';
import type { Config } from '../config/config';
import { OperatorError } from '../operatorError';
import { localVerifier } from './localVerifier';
import type { Verifier } from './verifier';

/** Why the server may not start with these billing settings, in one sentence. */
export function billingFault({ BILLING, BILLING_VERIFIER, production }: Config): string | null {
  if (BILLING === 'local' && production) {
    return 'Production cannot use local billing: set BILLING=free, or BILLING=store with BILLING_VERIFIER.';
  }
  if (BILLING !== 'store') return BILLING_VERIFIER ? 'BILLING_VERIFIER needs BILLING=store.' : null;
  if (!BILLING_VERIFIER) return "BILLING=store needs BILLING_VERIFIER, the path of your store's verifier.";
  return existsSync(BILLING_VERIFIER) ? null : `BILLING_VERIFIER names no file: ${BILLING_VERIFIER}.`;
}

async function loadStoreVerifier(path: string): Promise<Verifier> {
  const { default: verify } = (await import(pathToFileURL(path).href).catch((error: unknown) => {
    throw new OperatorError(`BILLING_VERIFIER cannot be loaded (${String(error)}).`);
  })) as { default: unknown };
  if (typeof verify !== 'function') {
    throw new OperatorError('BILLING_VERIFIER must be a module whose default export is a function.');
  }
  return {
    kind: 'store',
    verify: async ({ receipt, accountId }) =>
      subscriptionSchema.nullable().parse(await verify({ receipt, accountId })),
  };
}

/** Null where access is free for all. Call it at the start too, so that a broken verifier stops it. */
export async function loadVerifier(config: Config): Promise<Verifier | null> {
  const fault = billingFault(config);
  if (fault) throw new OperatorError(fault);
  if (config.BILLING_VERIFIER) return loadStoreVerifier(config.BILLING_VERIFIER);
  return config.BILLING === 'local' ? localVerifier : null;
}
