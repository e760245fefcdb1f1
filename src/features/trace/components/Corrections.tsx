import { describeCorrections } from '@duocmua/domain/trace';
import History from 'lucide-react-native/icons/history';
import { Fragment } from 'react';

import { Card, Column, Divider, Text } from '@/components/ui';

import { useTraceWords } from '../hooks/useTraceWords';

import type { Trace } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

export function Corrections({ trace }: { trace: Trace }): ReactElement | null {
  const words = useTraceWords();
  const passages = describeCorrections(trace, words);
  if (passages.length === 0) {
    return null;
  }
  return (
    <Card title={words.corrections} icon={History} testID="corrections">
      {passages.map(({ title, times, lines }, index) => (
        <Fragment key={index}>
          <Divider />
          <Column gap="xxs">
            <Text variant="bodyMedium">{title}</Text>
            <Text variant="small" color="inkSoft">
              {times}
            </Text>
            <Text>{lines.join('\n')}</Text>
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
