import { Column, Text } from '@/components/ui';

import type { ReactElement } from 'react';

export function StepIntro({
  title,
  text,
}: {
  title: string;
  text: string;
}): ReactElement {
  return (
    <Column gap="xs">
      <Text heading variant="screenTitle">
        {title}
      </Text>
      <Text color="inkSoft">{text}</Text>
    </Column>
  );
}
