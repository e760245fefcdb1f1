import type { Seeder } from './context';

export const seedMarket: Seeder = async () => {};
