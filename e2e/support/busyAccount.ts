import { SPOTS, seedLog } from '@mileage/server/testing/seedLog';
import type { World } from '@mileage/server/testing/world';

/** A German account with something in every list, long names, and the ids that the detail pages need. */
export async function busyAccount(world: World) {
  const user = await world.signIn('maximiliane.oberhausen-lichtenberg@steuerkanzlei.example.com');
  const { vehicleId, trips } = await seedLog(user, {
    trips: 400,
    charges: 20,
    startOdoKm: 128_000,
    displayName: 'Model Y Maximale Reichweite (Firmenwagen)',
    profile: { name: 'Dr. Maximiliane Oberhausen-Lichtenberg' },
  });
  // Cars are listed by age, and Odometer opens on the first.
  world.clock.advance(1000);
  await world.linkCar(user, { name: 'Zweitwagen' });

  const addPlace = (label: string, spot: typeof SPOTS.home) =>
    user.call('createPlace', { body: { label, ...spot } });
  const home = await addPlace('Zuhause', SPOTS.home);
  const work = await addPlace('Büro', SPOTS.work);
  const site = await addPlace('Baustelle der Kranich Bau GmbH & Co. KG', SPOTS.client);
  await user.call('updateProfile', { body: { homePlaceId: home.id, workPlaceId: work.id } });
  const rule = await user.call('createRule', {
    body: {
      name: 'Wöchentliche Baubesprechung in Potsdam',
      fromPlace: 'work',
      toPlace: site.id,
      weekdays: [1, 3, 4],
      timeFrom: '07:30',
      timeTo: '18:00',
      purpose: 'business',
    },
  });
  const offPeak = { offPeakPrice: '0.1875', offPeakFrom: '22:00', offPeakTo: '06:00' };
  await user.call('createPricePeriod', {
    body: { validFrom: '2025-01-01', pricePerKwh: '0.3412', ...offPeak },
  });

  const trip = trips.findLast(({ client }) => client)!;
  return { user, ids: { car: vehicleId, trip: trip.id, rule: rule.id, place: site.id } };
}
