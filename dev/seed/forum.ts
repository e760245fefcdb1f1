import type { Seeder } from './context';

export const seedForum: Seeder = async () => {};
