import type { Seeder } from './context';

export const seedExperts: Seeder = async () => {};
