import type { Seeder } from './context';

/** Each feature's sample data, loaded in this order once the people exist. */
export const SEEDERS: Record<string, Seeder> = {};
