import type { Country, Position } from '../schemas';
import { SETTINGS } from './settings';

export interface Stop extends Position {
  address: string;
  client?: string;
}

export interface Stops {
  home: Stop;
  work: Stop;
  shop: Stop;
  sports: Stop;
  family: Stop;
  /** The first is the regular one, which a rule knows. */
  clients: [Stop, Stop, Stop];
}

const KM_PER_DEGREE = 111.2;
const NEXT_TOWN_KM = 15;

export function stopsIn(country: Country): Stops {
  const { home, streets, towns, clients } = SETTINGS[country];
  let count = 0;

  function stop(northKm: number, eastKm: number, houseNumber: number): Stop {
    const street = streets[count++];
    const town = towns[Math.hypot(northKm, eastKm) < NEXT_TOWN_KM ? 0 : 1];
    const numberFirst = country === 'GB' || country === 'US';
    return {
      lat: home.lat + northKm / KM_PER_DEGREE,
      lng: home.lng + eastKm / KM_PER_DEGREE / Math.cos((home.lat * Math.PI) / 180),
      address: numberFirst ? `${houseNumber} ${street}, ${town}` : `${street} ${houseNumber}, ${town}`,
    };
  }

  return {
    home: stop(0, 0, 14),
    work: stop(7, 9, 8),
    shop: stop(-2, 1.5, 21),
    sports: stop(3, -4, 2),
    family: stop(22, 41, 57),
    clients: [
      { ...stop(17, 31, 33), client: clients[0] },
      { ...stop(-9, 8, 112), client: clients[1] },
      { ...stop(26, 24, 5), client: clients[2] },
    ],
  };
}
