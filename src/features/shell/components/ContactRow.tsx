import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { MenuRow, showToast } from '@/components/ui';
import { useSettings } from '@/config';
import { useDevice } from '@/device';

import { useToastAction } from '../hooks/useToastAction';

import type { ReactElement } from 'react';

export function ContactRow(): ReactElement {
  const { t } = useTranslation();
  const { contactEmail } = useSettings();
  const { clipboard } = useDevice();
  const write = useToastAction(() =>
    // Many phones have no mail app.
    Linking.openURL(`mailto:${contactEmail}`).catch(async () => {
      await clipboard.copy(contactEmail);
      showToast(t('legal.addressCopied'));
    }),
  );
  return (
    <MenuRow
      icon={Mail}
      label={t('legal.contact')}
      detail={contactEmail}
      onPress={() => write.run()}
    />
  );
}
