import type { English } from '../../types';

export const shell: English<'shell'> = {
  tabs: {
    Home: 'Home',
    Forum: 'Forum',
    Prices: 'Prices',
    News: 'News',
    Market: 'Market',
  },
  menu: { mine: 'Mine', account: 'Account', about: 'Information' },
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  notices: 'Notices',
  editorTools: 'Editor tools',
  signInTitle: 'Sign in to continue',
  signInReason: 'All it takes is your phone number, and it is free.',
  onlyFor: { expert: 'For experts only', editor: 'For editors only' },
  lacksRole: 'Your account does not have this role.',
  leave: 'Go back',
};
