import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, showToast, Text } from '@/components/ui';
import { useDevice } from '@/device';
import { useToastAction } from '@/features/shell';
import { colors, radius, space } from '@/theme';

import type { ReactElement } from 'react';

export function ReferralCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard, share } = useDevice();
  const copy = useToastAction(async () => {
    await clipboard.copy(code);
    showToast(t('account.referrals.copied'));
  });
  const invite = useToastAction(() =>
    share.text(t('account.referrals.invitation', { code })),
  );
  return (
    <Column gap="sm" style={styles.whole}>
      <Column gap="none" style={styles.ticket}>
        <Text centered variant="small" color="green">
          {t('account.referrals.yourCode')}
        </Text>
        <Text centered selectable variant="headline" color="green" style={styles.code}>
          {code}
        </Text>
      </Column>
      <Row>
        <Button
          small
          fill
          variant="outlined"
          icon={Copy}
          label={t('common.copy')}
          onPress={() => copy.run()}
        />
        <Button
          small
          fill
          icon={Share}
          label={t('common.share')}
          onPress={() => invite.run()}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  whole: { padding: space.md },
  ticket: {
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.brandPale,
  },
  code: { letterSpacing: space.xxs },
});
