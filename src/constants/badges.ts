/**
 * Above this, a badge on Home or on a tab shows "5+". Each counted document costs a read at every
 * start, so the lists behind these badges have pages of one more.
 */
export const MAX_BADGE_COUNT = 5;
