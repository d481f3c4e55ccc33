const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Positions on one meridian, so that a distance is a subtraction. */
export const POSITIONS = [0, 10, 95, 105].map((offsetMeters) => ({
    offsetMeters,
    lat: Number((59.329323 + offsetMeters / METERS_PER_LATITUDE_DEGREE).toFixed(6)),
    lng: 18.068581,
}));
