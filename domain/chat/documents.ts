export type ChatCollections = Record<never, never>;
