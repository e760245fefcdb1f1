import { LinearGradient } from 'react-native-linear-gradient';

import type { GradientProps } from '../ports';
import type { ReactElement } from 'react';

export function Gradient({ colors, style }: GradientProps): ReactElement {
  return <LinearGradient colors={[...colors]} pointerEvents="none" style={style} />;
}
