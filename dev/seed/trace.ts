import type { Seeder } from './context';

export const seedTrace: Seeder = async () => {};
