import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { MenuRow, Page, RowGroup, Text } from '@/components/ui';
import { ContactRow, StackHeader } from '@/features/shell';

import { BrandCover } from '../components/BrandCover';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader title={t('legal.about')} />
      <Page cover={<BrandCover />}>
        <Text>{t('legal.purpose')}</Text>
        <Text color="inkSoft">{t('legal.whenToWrite')}</Text>
        <RowGroup>
          <ContactRow />
          <MenuRow
            icon={FileText}
            label={t('legal.terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <MenuRow
            icon={ShieldCheck}
            label={t('legal.privacy')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </RowGroup>
      </Page>
    </>
  );
}
