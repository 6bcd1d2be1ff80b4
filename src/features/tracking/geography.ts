export interface Coordinates {
  lat: number;
  lon: number;
}

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

/** Returns the equivalent longitude between −180 and 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Equirectangular approximation, which is exact to well under GPS accuracy over one route. */
export function calculateOffset(
  origin: Coordinates,
  target: Coordinates,
): { eastM: number; northM: number } {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  return {
    eastM: wrapLongitude(target.lon - origin.lon) * lonScale * METRES_PER_DEGREE_OF_LATITUDE,
    northM: (target.lat - origin.lat) * METRES_PER_DEGREE_OF_LATITUDE,
  };
}

export function calculateHorizontalDistance(origin: Coordinates, target: Coordinates): number {
  const { eastM, northM } = calculateOffset(origin, target);
  return Math.hypot(eastM, northM);
}
