export type AlertCollections = Record<never, never>;
