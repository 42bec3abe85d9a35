import type { Overrides } from '../dictionary';

export const enUS: Overrides = {
  common: { units: { km: 'Kilometers (km)' } },
};
