import { type Car, createCar } from '../cars';
import { startTeslaSimulator } from '../tesla';
import { DAY, MINUTE } from '../time';
import { PLACES } from '../town';
import type { Activity, FleetCar } from '.';

const OF_EVERY_TWENTY: Activity[] = ['driving', 'charging', 'charging', 'awake', 'awake', 'awake'];

function keepBusy({ script }: Car, activity: Activity, at: number): void {
  if (activity === 'driving') script.drive({ at, to: PLACES.family, km: 1200, minutes: DAY / MINUTE });
  if (activity === 'charging') script.charge({ at, kwh: 55.2, kw: 2.3 });
  if (activity === 'awake') script.wake(at, DAY / MINUTE);
}

const tesla = await startTeslaSimulator({ clock: Date, keepRequests: false });
const cars = Array.from({ length: Number(process.argv[2]) }, (_, index): FleetCar => {
  const activity = OF_EVERY_TWENTY[index % 20] ?? 'asleep';
  const car = createCar({ seed: index + 1 });
  keepBusy(car, activity, Date.now());
  const account = tesla.addAccount({ cars: [car] });
  const tokens = tesla.grantTokens(account);
  return {
    vin: car.vin,
    activity,
    accountId: account.id,
    region: account.region,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token ?? '',
    expiresInSeconds: tokens.expires_in,
  };
});

process.on('message', () => process.send?.(tesla.counts));
process.once('disconnect', () => void tesla.close());
process.send?.({ env: tesla.env, cars });
