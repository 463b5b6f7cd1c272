export type RideCollections = Record<never, never>;
