import type { Overrides } from '../dictionary';

export const enUS: Overrides = {
  common: { units: { km: 'Kilometers (km)' } },
  cars: { plate: 'License plate' },
  privacy: {
    intro: 'There are no ads and no analytics, and the app never asks for the location of your phone.',
    licences: { title: 'Third-party licenses' },
  },
};
