import { formatDay } from '@duocmua/domain/dates';
import { formatQuote } from '@duocmua/domain/prices';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { joinFacts, useLanguage } from '@/i18n';

import { useConcernText } from '../../hooks/useConcernText';
import { useSeriesText } from '../../hooks/useSeriesText';
import { PriceLine } from '../PriceLine';
import { rowStyles } from '../rowStyles';

import type { Concern, PriceRecord } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

export type ReviewLine = Concern | { kind: 'rest'; id: string; record: PriceRecord };

export function ReviewRow({ line }: { line: ReviewLine }): ReactElement {
  const { record } = line;
  const language = useLanguage();
  const concernText = useConcernText();
  const { name, unit, region } = useSeriesText(record);
  const range = record.low !== null && formatQuote(record, language);
  return (
    <View accessible style={rowStyles.row}>
      <PriceLine label={name} price={record.price} />
      <Text variant="small" color="inkSoft">
        {joinFacts(unit, range)}
        {'\n'}
        {joinFacts(region, formatDay(record.recordedOn), record.source)}
      </Text>
      {line.kind !== 'rest' && (
        <Text variant="smallMedium" color="amber">
          {concernText(line)}
        </Text>
      )}
    </View>
  );
}
