import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Counts, Region, TeslaEnv } from '../tesla';

export type Activity = 'driving' | 'charging' | 'awake' | 'asleep';

/** One car, alone on an account that has given consent. It keeps to its activity for a day. */
export interface FleetCar {
  vin: string;
  activity: Activity;
  accountId: string;
  region: Region;
  accessToken: string;
  refreshToken: string;
  expiresInSeconds: number;
}

export interface Fleet {
  env: TeslaEnv;
  cars: FleetCar[];
  counts(): Promise<Counts>;
  close(): void;
}

/** A Tesla simulator in a process of its own, on the real clock: 5% driving, 10% charging, 15% awake. */
export async function forkFleet({ cars }: { cars: number }): Promise<Fleet> {
  const child = fork(new URL('./process.ts', import.meta.url), [String(cars)], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = new AbortController();
  child.once('exit', () => exited.abort());
  const nextMessage = async <T>(): Promise<T> => (await once(child, 'message', exited))[0] as T;
  return {
    ...(await nextMessage<Pick<Fleet, 'env' | 'cars'>>()),
    counts() {
      child.send('counts');
      return nextMessage<Counts>();
    },
    close: () => child.disconnect(),
  };
}
