import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { AboutScreen } from './screens/AboutScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { PrivacyNoticeScreen, TermsScreen } from './screens/LegalScreens';
import { ProfileScreen } from './screens/ProfileScreen';
import { ReferralsScreen } from './screens/ReferralsScreen';
import { SignInScreen } from './screens/SignInScreen';

import type { AppFeature } from '@/types/routes';

type AccountRoutes = {
  SignIn: undefined;
  Profile: undefined;
  EditProfile: undefined;
  Referrals: undefined;
  About: undefined;
  Terms: undefined;
  PrivacyNotice: undefined;
};

declare module '@/types/routes' {
  interface Routes extends AccountRoutes {}
}

export const account: AppFeature<AccountRoutes> = {
  screens: {
    SignIn: { screen: () => SignInScreen, path: 'sign-in' },
    Profile: {
      screen: () => ProfileScreen,
      path: 'profile',
      gate: { needs: 'member', title: 'account.profile.title' },
      menu: { section: 'account', label: 'account.profile.title', icon: CircleUserRound },
    },
    EditProfile: {
      screen: () => EditProfileScreen,
      path: 'profile/edit',
      gate: { needs: 'member', title: 'account.profile.edit' },
    },
    Referrals: {
      screen: () => ReferralsScreen,
      path: 'referrals',
      gate: { needs: 'member', title: 'account.referrals.title' },
    },
    About: {
      screen: () => AboutScreen,
      path: 'about',
      menu: { section: 'about', label: 'legal.about', icon: Info },
    },
    Terms: {
      screen: () => TermsScreen,
      path: 'terms',
      menu: { section: 'about', label: 'legal.terms', icon: FileText },
    },
    PrivacyNotice: {
      screen: () => PrivacyNoticeScreen,
      path: 'privacy',
      menu: { section: 'about', label: 'legal.privacy', icon: ShieldCheck },
    },
  },
};
