import type { Seeder } from './seeder';

export const seedWallets: Seeder = () => Promise.resolve();
