export const rideContract = {};

export type RideRefusalCode = never;
