export type Coordinates = { lat: number; lng: number };

const EARTH_RADIUS_KM = 6371;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(start: Coordinates, end: Coordinates): number {
  const startLat = convertToRadians(start.lat);
  const endLat = convertToRadians(end.lat);
  const lngDifference = convertToRadians(end.lng - start.lng);
  const haversine =
    Math.sin((endLat - startLat) / 2) ** 2 +
    Math.cos(startLat) * Math.cos(endLat) * Math.sin(lngDifference / 2) ** 2;
  // Rounding can take `haversine` above 1 for antipodal points.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
