import type { English } from '../../types';

export const diagnosis: English<'diagnosis'> = {};
