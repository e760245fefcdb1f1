import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckRow, Column, IconButton, Row } from '@/components/ui';
import { useFormat } from '@/i18n';
import { space } from '@/theme';

import { useMixWords } from '../hooks/useMixWords';

import type { Fertilizer } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

type Props = {
  fertilizer: Fertilizer;
  isChosen: boolean;
  onChoose(isChosen: boolean): void;
  onEdit(): void;
};

export function FertilizerRow({
  fertilizer,
  isChosen,
  onChoose,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useMixWords();
  const { bagPrice, bagKg } = fertilizer;
  const name = words.name(fertilizer.name);
  const price = bagPrice
    ? ` · ${format.money(bagPrice)}/${format.number(bagKg, 2)}\u00a0kg`
    : '';
  return (
    <Row style={styles.row}>
      <Column fill>
        <CheckRow
          label={name}
          detail={words.grade(fertilizer) + price}
          checked={isChosen}
          onChange={onChoose}
        />
      </Column>
      <IconButton
        icon={Pencil}
        label={t('npk.editFertilizer', { name })}
        onPress={onEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.xs },
});
