import type { Position, Trip } from '@mileage/core/schemas';
import { TRIP_SIDES, type TripSide, positionOf } from '@mileage/core/trips';

export interface Pin extends Position {
  side: TripSide;
}

export interface Frame {
  centre: Position;
  /** Degrees between the pins, or those of a neighbourhood if the pins lie closer. */
  latSpan: number;
  lngSpan: number;
  /** The length of a degree of longitude here, in degrees of latitude. */
  lngScale: number;
}

const SMALLEST_SPAN = 0.004;

export const pinsOf = (trip: Trip): Pin[] =>
  TRIP_SIDES.flatMap((side) => {
    const position = positionOf(trip, side);
    return position ? [{ side, ...position }] : [];
  });

/** The box round one or two pins. */
export function frameOf(pins: Pin[]): Frame {
  const lats = pins.map(({ lat }) => lat);
  const lngs = pins.map(({ lng }) => lng);
  const [south, north, west, east] = [
    Math.min(...lats),
    Math.max(...lats),
    Math.min(...lngs),
    Math.max(...lngs),
  ];
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return {
    centre,
    latSpan: Math.max(north - south, SMALLEST_SPAN),
    lngSpan: Math.max(east - west, SMALLEST_SPAN),
    lngScale: Math.cos((centre.lat * Math.PI) / 180),
  };
}
