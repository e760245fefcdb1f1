import { Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import type { ReactElement } from 'react';

type Props = { label: string; price: number; muted?: boolean };

/** The first line of any row of prices. */
export function PriceLine({ label, price, muted }: Props): ReactElement {
  const format = useFormat();
  return (
    <Row top gap="md">
      <Text variant="bodyMedium" fill>
        {label}
      </Text>
      <Text variant="title" color={muted ? 'inkFaint' : 'ink'}>
        {format.money(price)}
      </Text>
    </Row>
  );
}
