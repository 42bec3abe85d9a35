export interface Position {
  lat: number;
  lng: number;
}

export interface TownAddress extends Position {
  street: string;
  houseNumber: string;
  postcode: string;
  town: string;
  country: 'NL';
}

const HOUSES_PER_STREET = 30;
/** About 27 m at this latitude. */
const DEGREES_BETWEEN_HOUSES = 0.0004;

// An invented town, laid over farmland so that no real address competes with it.
const STREETS = {
  home: { street: 'Kilowatt Lane', parkedAt: 12, postcode: '0101 AA', lat: 52.556, lng: 5.59 },
  work: { street: 'Ledger Quay', parkedAt: 8, postcode: '0102 BB', lat: 52.492, lng: 5.742 },
  shop: { street: 'Basket Market', parkedAt: 3, postcode: '0103 CC', lat: 52.548, lng: 5.628 },
  gym: { street: 'Treadmill Walk', parkedAt: 21, postcode: '0104 DD', lat: 52.572, lng: 5.655 },
  bakery: { street: 'Sourdough Yard', parkedAt: 5, postcode: '0105 EE', lat: 52.468, lng: 5.664 },
  studio: { street: 'Blueprint Road', parkedAt: 17, postcode: '0106 FF', lat: 52.548, lng: 5.79 },
  farm: { street: 'Haybale Dyke', parkedAt: 26, postcode: '0107 GG', lat: 52.438, lng: 5.6 },
  family: { street: 'Teapot Green', parkedAt: 9, postcode: '0108 HH', lat: 52.735, lng: 5.81 },
} as const;

export type PlaceName = keyof typeof STREETS;

function addressOn(name: PlaceName, houseNumber: number): TownAddress {
  const { street, postcode, lat, lng } = STREETS[name];
  return {
    street,
    houseNumber: String(houseNumber),
    postcode,
    town: 'Simtown',
    country: 'NL',
    lat,
    lng: Number((lng + houseNumber * DEGREES_BETWEEN_HOUSES).toFixed(6)),
  };
}

const PLACE_NAMES = Object.keys(STREETS) as PlaceName[];

/** Where simulated cars park. Home is Kilowatt Lane 12 and work is Ledger Quay 8. */
export const PLACES = Object.fromEntries(
  PLACE_NAMES.map((name) => [name, addressOn(name, STREETS[name].parkedAt)]),
) as Record<PlaceName, TownAddress>;

export const TOWN_ADDRESSES: TownAddress[] = PLACE_NAMES.flatMap((name) =>
  Array.from({ length: HOUSES_PER_STREET }, (_, index) => addressOn(name, index + 1)),
);
