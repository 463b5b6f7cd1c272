/** Where the clock stands in handler and screen tests: a Monday, 09:00 in Lagos. */
export const START_MS = Date.parse('2027-03-01T08:00:00Z');
