import type { English } from '../../types';

export const shell: English<'shell'> = {
  tabs: {
    Home: 'Home',
    Forum: 'Forum',
    Prices: 'Prices',
    News: 'News',
    Market: 'Market',
  },
  menu: {
    mine: 'Mine',
    account: 'Account',
    about: 'Information',
    articles: 'News and techniques',
    prices: 'Prices',
    community: 'Community',
  },
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  notices: 'Notifications',
  editorTools: 'Editor tools',
  signInTitle: 'Join other farmers',
  signInReason: 'All it takes is your phone number, and it is free.',
  onlyFor: { expert: 'For experts only', editor: 'For editors only' },
  lacksRole: 'Your account does not have this role.',
  leave: 'Go back',
};
