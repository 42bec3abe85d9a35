import type { OfficialRate } from '@mileage/core/schemas';
import type { Config } from '../config/config';

export function loadOfficialRates(config: Config): OfficialRate[] {
  return config.RATES_FILE ? [] : [];
}
