import type { Seeder } from './seeder';

export const seedRides: Seeder = () => Promise.resolve();
