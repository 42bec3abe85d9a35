import { millisecondsInDay } from 'date-fns/constants';
import { jwtDecode } from 'jwt-decode';
import { createApiClient } from '../services/apiClient';
import type { Connection, StoreContext } from './store';

/** Early, so that a driver who opens the app once a quarter is never signed out. */
const RENEW_WITHIN_MS = 150 * millisecondsInDay;

export async function renewIfDue(context: StoreContext, connection: Connection): Promise<void> {
  const now = context.now();
  // Once a day at most: on a device whose date is far ahead, every token looks due.
  if (connection.token === null || now - context.renewedAt < millisecondsInDay) return;
  const { exp = 0 } = jwtDecode(connection.token);
  if (exp * 1000 - now > RENEW_WITHIN_MS) return;

  const { token } = await connection.call('renewSession');
  if (context.connection !== connection) return;
  context.renewedAt = now;
  await context.tokens.write(token);
  connection.token = token;
  connection.call = createApiClient(context.api, token);
}
