/** Stops of the temperature bar, from the week's lowest value to its highest, in both schemes. */
export const TEMPERATURE_GRADIENT = ['#6FA8CF', '#9DB8A0', '#E0A050'] as const;
