/** How screens write a moment, in dayjs's notation. */
export const DAY_AND_TIME = 'D MMM, HH:mm';
