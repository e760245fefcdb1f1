import { describeEvents } from '@duocmua/domain/trace';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, Pill, Text, Timeline } from '@/components/ui';

import { useTraceWords } from '../hooks/useTraceWords';

import { EVENT_ICONS } from './eventIcons';

import type { TimelineEntry } from '@/components/ui';
import type { EventPassage, Trace } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

type Props = { trace: Trace; onEdit?(eventId: string): void };

export function EventLog({ trace, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useTraceWords();

  function entryOf(event: EventPassage): TimelineEntry {
    const { id, title, flag, lines, isRemoved } = event;
    return {
      id,
      title,
      detail: event.times.join('\n'),
      icon: EVENT_ICONS[event.type],
      tone: flag?.tone,
      trailing: onEdit && !isRemoved && (
        <IconButton
          icon={Pencil}
          color="brand"
          label={t('trace.editNamed', { name: title })}
          onPress={() => onEdit(id)}
        />
      ),
      content: (flag || lines.length > 0) && (
        <Column gap="xs">
          {flag && <Pill {...flag} />}
          {lines.map((line, index) => (
            <Text
              key={index}
              color={isRemoved ? 'inkSoft' : 'ink'}
              style={isRemoved && styles.struck}
            >
              {line}
            </Text>
          ))}
        </Column>
      ),
    };
  }

  return (
    <Card title={words.timeline} testID="events">
      {trace.events.length > 0 ? (
        <Timeline entries={describeEvents(trace, words).map(entryOf)} />
      ) : (
        <Text color="inkSoft">{words.noEvents}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
