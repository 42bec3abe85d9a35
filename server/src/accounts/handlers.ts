import { millisecondsInHour } from 'date-fns/constants';
import type { Caller } from '../auth/sessions';
import type { Handlers } from '../http/handler';
import { spend } from '../http/rateLimit';
import { isSimulated } from '../tesla/settings';
import { deleteAccount } from './deletion';
import { downloadAccount } from './download';

const DOWNLOADS = { name: 'downloads', max: 10, windowMs: millisecondsInHour };

async function deleteCaller({ scope }: Caller): Promise<Record<string, never>> {
  await deleteAccount(scope);
  return {};
}

export const accountHandlers = {
  getService: async ({ services: { config, tesla } }) => ({
    googleSignIn: config.GOOGLE_CLIENT_ID !== undefined,
    mailToTerminal: config.SMTP_URL === undefined,
    simulatedTesla: isSimulated(config),
    billing: config.BILLING,
    hostingCountry: config.HOSTING_COUNTRY ?? null,
    revokeAccessUrl: tesla.revokeAccessUrl,
  }),

  async downloadAccount({ scope }) {
    await spend(scope.services, DOWNLOADS, scope.userId);
    return downloadAccount(scope);
  },

  requestDeletion: deleteCaller,
  deleteAccount: deleteCaller,
} satisfies Handlers;
