import { useTranslation } from 'react-i18next';

import { Page, RowGroup, Text } from '@/components/ui';
import { ContactRow, StackHeader } from '@/features/shell';

import { BrandCover } from '../components/BrandCover';

import type { ReactElement } from 'react';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader title={t('legal.about')} />
      <Page cover={<BrandCover />}>
        <Text>{t('legal.purpose')}</Text>
        <Text color="inkSoft">{t('legal.whenToWrite')}</Text>
        <RowGroup>
          <ContactRow />
        </RowGroup>
      </Page>
    </>
  );
}
