import type { Seeder } from './context';

export const seedModeration: Seeder = async () => {};
