export const TEST_TIME_ZONE = "Europe/Madrid";

/** A Monday, eight minutes before a class of the demo notebook. */
export const TEST_WALL_CLOCK = "2027-01-11T16:52";

/** `TEST_WALL_CLOCK` in `TEST_TIME_ZONE`. */
export const TEST_NOW = `${TEST_WALL_CLOCK}:00+01:00`;
