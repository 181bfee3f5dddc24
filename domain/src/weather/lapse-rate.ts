/** The fall of temperature with altitude in the standard atmosphere. */
export const LAPSE_RATE_C_PER_M = 0.0065;
