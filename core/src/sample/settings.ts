import type { Country, Position } from '../schemas';

/** Where the sample plays. People, firms, streets and towns are invented, and the figures are examples. */
export interface Setting {
  driver: string;
  plate: string;
  home: Position;
  towns: [near: string, far: string];
  /** One for each stop. */
  streets: string[];
  clients: [string, string, string];
  mileageRate: string;
  /** Per kWh: normal and off-peak. */
  prices: [string, string];
}

export const SETTINGS: Record<Country, Setting> = {
  NL: {
    driver: 'Sanne de Wit',
    plate: 'X-000-XX',
    home: { lat: 52.02, lng: 5.3 },
    towns: ['Lindewaard', 'Oosterveen'],
    streets: [
      'Vlierbeslaan',
      'Kompasweg',
      'Graanmarkt',
      'Reigerpad',
      'Molenkade',
      'Zeilmakerstraat',
      'Havenpoort',
      'Elzenhof',
    ],
    clients: ['Veldkamp Bouw', 'Studio Noorderlicht', 'Kwekerij De Els'],
    mileageRate: '0.25',
    prices: ['0.29', '0.21'],
  },
  GB: {
    driver: 'Alex Morgan',
    plate: 'XX00 XXX',
    home: { lat: 52.05, lng: -1.3 },
    towns: ['Ashcombe Vale', 'Market Elverley'],
    streets: [
      'Larkfield Close',
      'Foundry Way',
      'Corn Street',
      'Heron Lane',
      'Mill Wharf',
      'Coopers Row',
      'Harbour Gate',
      'Alder Road',
    ],
    clients: ['Harlow & Finch', 'Northlight Studio', 'Alder Nurseries'],
    mileageRate: '0.55',
    prices: ['0.28', '0.09'],
  },
  US: {
    driver: 'Jordan Reyes',
    plate: 'XXX-0000',
    home: { lat: 40.1, lng: -83.2 },
    towns: ['Maple Hollow, OH', 'Cedar Ferry, OH'],
    streets: [
      'Larkspur Ct',
      'Foundry Pkwy',
      'Market St',
      'Heron Ln',
      'Millrace Rd',
      'Cooper Ave',
      'Depot Blvd',
      'Alder Creek Rd',
    ],
    clients: ['Harlow Builders', 'Northlight Studio', 'Alder Creek Farms'],
    mileageRate: '0.76',
    prices: ['0.17', '0.10'],
  },
  DE: {
    driver: 'Jana Köhler',
    plate: 'XX-X 000E',
    home: { lat: 49.8, lng: 10.2 },
    towns: ['Lindenfurt', 'Bad Erlenbrück'],
    streets: [
      'Holunderweg',
      'Gießereistraße',
      'Kornmarkt',
      'Reiherstieg',
      'Mühlenufer',
      'Küferstraße',
      'Am Hafentor',
      'Erlenweg',
    ],
    clients: ['Feldkämper Bau', 'Atelier Nordlicht', 'Gärtnerei Erlenhof'],
    mileageRate: '0.30',
    prices: ['0.34', '0.26'],
  },
  SE: {
    driver: 'Elin Sjöberg',
    plate: 'XXX 000',
    home: { lat: 59.75, lng: 16.6 },
    towns: ['Björkvalla', 'Alsjöfors'],
    streets: [
      'Flädervägen',
      'Gjuterigatan',
      'Korntorget',
      'Hägerstigen',
      'Kvarnkajen',
      'Tunnbindargatan',
      'Hamnporten',
      'Alvägen',
    ],
    clients: ['Åkerlunds Bygg', 'Ateljé Norrsken', 'Alens Trädgård'],
    mileageRate: '2.50',
    prices: ['1.95', '1.20'],
  },
  DK: {
    driver: 'Freja Sørensen',
    plate: 'XX 00 000',
    home: { lat: 55.95, lng: 9.0 },
    towns: ['Egelunde', 'Nørre Elleby'],
    streets: [
      'Hyldevænget',
      'Støberivej',
      'Korntorvet',
      'Hejrestien',
      'Møllekajen',
      'Bødkergade',
      'Havneporten',
      'Ellevej',
    ],
    clients: ['Markgård Byg', 'Studio Nordlys', 'Ellely Planteskole'],
    mileageRate: '3.94',
    prices: ['2.40', '1.55'],
  },
  NO: {
    driver: 'Ingrid Bråten',
    plate: 'EX 00000',
    home: { lat: 60.15, lng: 11.2 },
    towns: ['Furuvang', 'Øvre Oremo'],
    streets: [
      'Hylleveien',
      'Støperigata',
      'Korntorget',
      'Hegrestien',
      'Møllebrygga',
      'Bøkkergata',
      'Havneporten',
      'Oreveien',
    ],
    clients: ['Åkerli Bygg', 'Studio Nordlys', 'Oremo Gartneri'],
    mileageRate: '3.50',
    prices: ['1.35', '1.05'],
  },
};
