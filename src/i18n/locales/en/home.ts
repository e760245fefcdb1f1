import type { English } from '../../types';

export const home: English<'home'> = {
  shortcuts: {
    Diagnose: 'Diagnose a\u00a0plant',
    Ask: 'Ask an expert',
    Npk: 'NPK calculator',
    Trace: 'Trace a product',
  },
  notFound: {
    title: 'This link doesn’t open anything',
    text: 'Part of it may be missing or mistyped. Ask the sender for it again.',
    goHome: 'Go to Home',
  },
};
