import type { Trip } from '@mileage/core/schemas';

export interface Marker {
  gap: Trip;
  x: number;
  y: number;
}

/** The longest gaps whose touch targets do not overlap, from left to right. */
export function spreadMarkers(markers: Marker[], targetSize: number): Marker[] {
  const kept: Marker[] = [];
  for (const marker of [...markers].sort((a, b) => b.gap.distanceKm - a.gap.distanceKm)) {
    const isClear = ({ x, y }: Marker): boolean =>
      Math.max(Math.abs(x - marker.x), Math.abs(y - marker.y)) >= targetSize;
    if (kept.every(isClear)) kept.push(marker);
  }
  return kept.sort((a, b) => a.x - b.x);
}
