import type { English } from '../../types';

export const home: English<'home'> = {
  shortcuts: {
    Diagnose: 'Diagnose a\u00a0crop',
    Ask: 'Ask an expert',
    Npk: 'NPK calculator',
    Trace: 'Trace a product',
  },
};
