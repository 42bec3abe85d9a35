import { z } from 'zod';
import { httpUrl } from '../config/fields';

export const teslaSettings = {
  TESLA_CLIENT_ID: z.string().optional(),
  TESLA_CLIENT_SECRET: z.string().optional(),
  TESLA_AUTH_URL: httpUrl.default('https://auth.tesla.com'),
  TESLA_TOKEN_URL: httpUrl.default('https://fleet-auth.prd.vn.cloud.tesla.com/oauth2/v3/token'),
  TESLA_EU_URL: httpUrl.default('https://fleet-api.prd.eu.vn.cloud.tesla.com'),
  TESLA_NA_URL: httpUrl.default('https://fleet-api.prd.na.vn.cloud.tesla.com'),
};

/** Whether the configured Tesla is a stand-in. */
export function isSimulated(config: { TESLA_EU_URL: string }): boolean {
  return !/\.tesla\.com$/.test(new URL(config.TESLA_EU_URL).hostname);
}
