import { StyleSheet } from 'react-native';

import { space } from '@/theme';

export const rowStyles = StyleSheet.create({
  row: { gap: space.xxs, paddingVertical: space.md, paddingHorizontal: space.lg },
});
