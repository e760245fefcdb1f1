import type { English } from '../../types';

export const weather: English<'weather'> = {};
