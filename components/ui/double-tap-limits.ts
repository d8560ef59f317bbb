/** Nobody reads a new screen and taps it this soon. */
export const DOUBLE_TAP_MS = 400;
/** How far a gloved finger strays between the two halves, in points. */
export const DOUBLE_TAP_REACH = 32;
