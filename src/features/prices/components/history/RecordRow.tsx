import { formatDay } from '@duocmua/domain/dates';
import { formatQuote } from '@duocmua/domain/prices';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { useFormat, useLanguage } from '@/i18n';

import { Change } from '../Change';
import { PriceLine } from '../PriceLine';
import { rowStyles } from '../rowStyles';

import type { Day } from '@duocmua/domain/dates';
import type { PriceRow } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

type Props = { row: PriceRow; onMenu?(day: Day): void; busy: boolean };

export function RecordRow({ row, onMenu, busy }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const details =
    row.low === null ? [row.source] : [formatQuote(row, language), row.source];
  return (
    <Row gap="none">
      <Column fill style={[rowStyles.row, onMenu && styles.beforeMenu]}>
        <PriceLine label={format.day(row.recordedOn)} price={row.price} />
        <Row top>
          <Text variant="small" color="inkSoft" fill>
            {details.join('\n')}
          </Text>
          <Change row={row} />
        </Row>
      </Column>
      {onMenu && (
        <IconButton
          icon={EllipsisVertical}
          busy={busy}
          label={t('prices.history.recordActions', { day: formatDay(row.recordedOn) })}
          onPress={() => onMenu(row.recordedOn)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ beforeMenu: { paddingRight: 0 } });
