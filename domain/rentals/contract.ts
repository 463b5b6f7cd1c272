export const rentalContract = {};

export type RentalRefusalCode = never;
