export type RentalCollections = Record<never, never>;
