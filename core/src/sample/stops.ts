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

  function stop(street: string, houseNumber: number, northKm: number, eastKm: number): Stop {
    const town = Math.hypot(northKm, eastKm) < NEXT_TOWN_KM ? towns.near : towns.far;
    const numberFirst = country === 'GB' || country === 'US';
    return {
      lat: home.lat + northKm / KM_PER_DEGREE,
      lng: home.lng + eastKm / KM_PER_DEGREE / Math.cos((home.lat * Math.PI) / 180),
      address: numberFirst ? `${houseNumber} ${street}, ${town}` : `${street} ${houseNumber}, ${town}`,
    };
  }

  return {
    home: stop(streets.home, 14, 0, 0),
    work: stop(streets.work, 8, 7, 9),
    shop: stop(streets.shop, 21, -2, 1.5),
    sports: stop(streets.sports, 2, 3, -4),
    family: stop(streets.family, 57, 22, 41),
    clients: [
      { ...stop(clients.regular.street, 33, 17, 31), client: clients.regular.name },
      { ...stop(clients.near.street, 112, -9, 8), client: clients.near.name },
      { ...stop(clients.far.street, 5, 26, 24), client: clients.far.name },
    ],
  };
}
