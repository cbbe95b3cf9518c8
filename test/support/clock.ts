export const TEST_TIME_ZONE = "Europe/Madrid";

/** Monday 11 January 2027, 16:52 in `TEST_TIME_ZONE`. */
export const TEST_NOW = "2027-01-11T16:52:00+01:00";
