import type { English } from '../../types';

export const home: English<'home'> = {};
