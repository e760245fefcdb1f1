import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, tones } from '@/theme';

import { Icon } from '../basics/Icon';

import type { Tone } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

export type Stage = 'done' | 'current' | 'upcoming';

type Props = { stage: Stage; icon?: LucideIcon; tone?: Tone };

export function StageMarker({ stage, icon, tone = 'green' }: Props): ReactElement {
  const { t } = useTranslation();
  const edge = stage === 'upcoming' ? colors.lineStrong : tones[tone].solid;
  const isDone = stage === 'done';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`ui.stage.${stage}`)}
      style={[styles.marker, { borderColor: edge }, isDone && { backgroundColor: edge }]}
    >
      {isDone && <Icon icon={icon ?? Check} size={18} color="onBrand" />}
      {stage === 'current' && <View style={[styles.dot, { backgroundColor: edge }]} />}
      {stage === 'upcoming' && icon && <Icon icon={icon} size="xs" color="inkFaint" />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: size.disc.sm,
    height: size.disc.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    backgroundColor: colors.card,
  },
  dot: { width: 12, height: 12, borderRadius: radius.round },
});
