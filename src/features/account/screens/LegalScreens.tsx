import { PRIVACY_NOTICE, TERMS } from '@duocmua/domain/legal';

import { LegalPage } from '../components/LegalPage';

import type { ReactElement } from 'react';

export function TermsScreen(): ReactElement {
  return <LegalPage text={TERMS} />;
}

export function PrivacyNoticeScreen(): ReactElement {
  return <LegalPage text={PRIVACY_NOTICE} />;
}
