import type { Seeder } from './context';

export const seedArticles: Seeder = async () => {};
