import { StyleSheet, View } from 'react-native';

import { radius, size, tones } from '@/theme';

import { Icon } from './Icon';

import type { Tone } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

type Props = { icon: LucideIcon; size?: keyof typeof size.disc; tone?: Tone };

export function IconDisc({
  icon,
  size: step = 'md',
  tone = 'green',
}: Props): ReactElement {
  const side = size.disc[step];
  return (
    <View
      style={[
        styles.disc,
        { width: side, height: side, backgroundColor: tones[tone].pale },
      ]}
    >
      <Icon icon={icon} size={side / 2} color={tone === 'green' ? 'brand' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
