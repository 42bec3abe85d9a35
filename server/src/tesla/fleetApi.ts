import type { Config } from '../config/config';

export interface FleetApi {
  revokeAccessUrl: string;
}

export function createFleetApi(config: Config): FleetApi {
  return { revokeAccessUrl: config.TESLA_AUTH_URL };
}
