import { RefreshControl } from 'react-native';

import { colors } from '@/theme';

import type { LoadStatus } from '@/types/loading';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

export type Refreshable = Pick<LoadStatus, 'isRefreshing' | 'refresh'>;

export function pullToRefresh({
  isRefreshing,
  refresh,
}: Refreshable): ReactElement<RefreshControlProps> {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.brand]}
      tintColor={colors.brand}
    />
  );
}
