import { APP_SCHEME, type AppKind } from '@mileage/core/schemas';
import type { Config } from '../config/config';

/** The address of one of the app's routes. Browser flows return only here, never to an address from a request. */
export function appUrl(config: Config, app: AppKind, route: string, query: Record<string, string>): string {
  const base = app === 'web' ? `${config.PUBLIC_URL}/` : `${APP_SCHEME}://`;
  return `${base}${route}?${new URLSearchParams(query).toString()}`;
}
