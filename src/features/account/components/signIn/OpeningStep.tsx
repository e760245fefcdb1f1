import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BusyRing, Column, Page, Text } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { OtherAccountButton } from './OtherAccountButton';

import type { ReactElement } from 'react';

/** Between Google's or Apple's answer and the account record, which is asked for until it comes. */
export function OpeningStep(): ReactElement {
  const { t } = useTranslation();
  const label = t('account.signIn.opening');
  return (
    <>
      <StackHeader title={t('common.signIn')} />
      <Page>
        <Column fill style={styles.middle}>
          <BusyRing label={label} />
          <Text centered variant="title">
            {label}
          </Text>
          <Text centered color="inkSoft">
            {t('account.signIn.openingHint')}
          </Text>
        </Column>
        <OtherAccountButton />
      </Page>
    </>
  );
}

const styles = StyleSheet.create({ middle: { justifyContent: 'center' } });
