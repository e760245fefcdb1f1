import type { Seeder } from './context';

export const seedNpk: Seeder = async () => {};
