import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNow } from '@/hooks/useNow';
import { useFailureText, useFormat } from '@/i18n';
import { colors, radius, space } from '@/theme';

import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Column, Row } from '../layout/Flex';

import { FAILURE_LOOKS } from './failureLooks';

import type { Refreshable } from '../layout/pullToRefresh';
import type { Failure } from '@/types/loading';
import type { ReactElement } from 'react';

type Props = Refreshable & {
  failure: Failure;
  savedAt: number | null;
  /** Rounded, for inside a page's gutter. */
  compact?: boolean;
};

/** Says why the content couldn't be refreshed, and how old it is. */
export function SavedCopyBanner({
  failure,
  savedAt,
  isRefreshing,
  refresh,
  compact,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const failureText = useFailureText();
  const now = useNow();
  return (
    <Row role="status" gap="md" style={[styles.band, compact && styles.compact]}>
      <Icon icon={FAILURE_LOOKS[failure.kind].icon} size="sm" color="green" />
      <Column gap="none" fill>
        <Text variant="smallStrong" color="green">
          {failureText(failure)}
        </Text>
        {savedAt !== null && (
          <Text variant="small" color="green">
            {t('ui.updated', { age: format.age(savedAt, now) })}
          </Text>
        )}
      </Column>
      <Button
        variant="link"
        small
        label={t('common.refresh')}
        busy={isRefreshing}
        onPress={refresh}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingVertical: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    backgroundColor: colors.brandPale,
  },
  compact: { borderRadius: radius.row },
});
