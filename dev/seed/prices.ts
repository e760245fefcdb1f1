import type { Seeder } from './context';

export const seedPrices: Seeder = async () => {};
