import type { Seeder } from './seeder';

export const seedChats: Seeder = () => Promise.resolve();
