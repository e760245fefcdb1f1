import { Text } from './Text';

import type { ReactElement } from 'react';

/** The quieter line under a row's label. Nothing when there is no text. */
export function DetailLine({ text }: { text?: string }): ReactElement | null {
  return text ? (
    <Text variant="small" color="inkSoft">
      {text}
    </Text>
  ) : null;
}
