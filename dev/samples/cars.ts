import type { Seeder } from './seeder';

export const seedCars: Seeder = () => Promise.resolve();
