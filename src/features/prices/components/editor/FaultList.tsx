import { itemName, PRICE_LIMITS } from '@duocmua/domain/prices';
import { excerpt } from '@duocmua/domain/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  FixedPage,
  IN_HAND,
  Note,
  PagedList,
  Text,
  wholeList,
} from '@/components/ui';
import { useFaultText, useFormat, useLanguage } from '@/i18n';

import { rowStyles } from '../rowStyles';

import type { TableFault } from '@duocmua/domain/priceTables';
import type { ReactElement } from 'react';

type Props = { faults: TableFault[]; onEdit(): void };

function FaultRow({ row, item, regionCode, column, fault }: TableFault): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const reason = useFaultText()(fault);
  const place = [
    row && t('prices.preview.row', { row }),
    item && excerpt(itemName(item, language), PRICE_LIMITS.item.max),
    regionCode && format.region(regionCode),
  ];
  return (
    <View accessible style={rowStyles.row}>
      <Text variant="bodyMedium">
        {place.filter(Boolean).join(' · ') || t('prices.preview.wholeTable')}
      </Text>
      <Text variant="small" color="red">
        {column ? `${t(`prices.column.${column}`)}: ${reason}` : reason}
      </Text>
    </View>
  );
}

const renderRow = (fault: TableFault): ReactElement => <FaultRow {...fault} />;

export function FaultList({ faults, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(
    () => faults.map((fault, at) => ({ ...fault, id: String(at) })),
    [faults],
  );
  return (
    <FixedPage footer={<Button label={t('prices.preview.edit')} onPress={onEdit} />}>
      <PagedList<TableFault & { id: string }>
        divided
        state={wholeList(IN_HAND, rows)}
        renderRow={renderRow}
        empty={null}
        header={
          <Note
            tone="red"
            title={t('prices.preview.faults', { count: faults.length })}
            text={t('prices.preview.faultsText')}
          />
        }
      />
    </FixedPage>
  );
}
