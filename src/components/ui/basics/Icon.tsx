import { View } from 'react-native';

import { colors, size } from '@/theme';

import type { ColorRole } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

type Props = {
  icon: LucideIcon;
  size?: keyof typeof size.icon | number;
  color?: ColorRole;
  /** A heart that is liked, a bookmark that is set. */
  filled?: boolean;
};

export function Icon({
  icon: Glyph,
  size: step = 'md',
  color = 'brand',
  filled,
}: Props): ReactElement {
  const side = typeof step === 'number' ? step : size.icon[step];
  return (
    <View aria-hidden>
      <Glyph
        size={side}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={side > size.icon.lg ? 1.6 : 2}
      />
    </View>
  );
}
