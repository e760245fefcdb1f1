import { useTranslation } from 'react-i18next';

import { Button, Column, Divider, InputField, Page, Row, Text } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { useWaysIn } from '../../hooks/useWaysIn';
import { BrandCover } from '../BrandCover';
import { LegalLinks } from '../LegalLinks';

import { FailureNote } from './FailureNote';
import { OtherLanguage } from './OtherLanguage';
import { ProviderButton } from './ProviderButton';

import type { ReactElement } from 'react';

export function PhoneStep({ typedBefore }: { typedBefore: string }): ReactElement {
  const { t } = useTranslation();
  const { control, providers, start, busyWith, failure } = useWaysIn(typedBefore);
  const footer = (
    <>
      <FailureNote failure={failure} />
      <Button
        label={t('account.signIn.sendCode')}
        busy={busyWith === 'phone'}
        onPress={() => start('phone')}
      />
    </>
  );
  return (
    <>
      <StackHeader title={t('common.signIn')} actions={<OtherLanguage />} />
      <Page cover={<BrandCover />} footer={footer} gap="md">
        <InputField
          control={control}
          name="phone"
          label={t('account.signIn.phone')}
          hint={t('account.signIn.phoneHint')}
          placeholder={t('account.signIn.phoneExample')}
          prefix="+84"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => start('phone')}
        />
        <Row gap="md">
          <Column fill>
            <Divider />
          </Column>
          <Text variant="small" color="inkSoft">
            {t('account.signIn.or')}
          </Text>
          <Column fill>
            <Divider />
          </Column>
        </Row>
        <Column gap="sm">
          {providers.map(provider => (
            <ProviderButton
              key={provider}
              provider={provider}
              busy={busyWith === provider}
              onPress={() => start(provider)}
            />
          ))}
          <LegalLinks />
        </Column>
      </Page>
    </>
  );
}
