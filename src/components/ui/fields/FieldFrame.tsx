import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../basics/Text';
import { Row } from '../layout/Flex';

import { FaultLine } from './FaultLine';

import type { Caption } from './types';
import type { ReactElement, ReactNode, Ref } from 'react';

type Props = Partial<Caption> & {
  ref?: Ref<View>;
  /** Made by `fault()`. It takes the hint's place. */
  fault?: string;
  /** Opposite the label: a counter. */
  corner?: ReactNode;
  /** Puts the hint or fault above a tall control, where it is seen with the label. */
  remarkFirst?: boolean;
  children: ReactNode;
};

export function FieldFrame({
  ref,
  label,
  hint,
  optional,
  fill,
  fault,
  corner,
  remarkFirst,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const remark =
    fault === undefined && hint ? (
      <Text variant="small" color="inkSoft">
        {hint}
      </Text>
    ) : (
      <FaultLine fault={fault} />
    );
  return (
    <View ref={ref} collapsable={false} style={[styles.frame, fill && styles.fill]}>
      {label ? (
        <Row>
          <Text variant="bodyMedium" fill>
            {label}
            {optional && (
              <Text variant="small" color="inkFaint">{` (${t('common.optional')})`}</Text>
            )}
          </Text>
          {corner}
        </Row>
      ) : null}
      {remarkFirst && remark}
      {children}
      {!remarkFirst && remark}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  fill: { flex: 1, alignSelf: 'flex-start' },
});
