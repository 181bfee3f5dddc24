/** Points of the map that the chips and the strip cover. */
export const COVERED_INSETS = { top: 56, bottom: 150 };

/** Points that keep the markers of all France inside the window. */
export const OVERVIEW_INSETS = { ...COVERED_INSETS, right: 16, left: 16 };

/** Points that keep a framed marker clear of the controls and the strip. */
export const FRAME_INSETS = { top: 120, right: 84, bottom: 220, left: 36 };
