import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

import { DetailLine } from '../basics/DetailLine';
import { Text } from '../basics/Text';
import { Column, Row } from '../layout/Flex';

import { StageMarker } from './StageMarker';

import type { Stage } from './StageMarker';
import type { Tone } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

export type TimelineEntry = {
  id: string;
  title: string;
  /** When it happened. */
  detail?: string;
  stage?: Stage;
  icon?: LucideIcon;
  tone?: Tone;
  /** A control beside the title. */
  trailing?: ReactNode;
  /** Notes or controls under the entry. */
  content?: ReactNode;
};

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  return (
    <View role="list">
      {entries.map(
        ({ id, title, detail, stage = 'done', icon, tone, trailing, content }, index) => {
          const next = entries.at(index + 1);
          return (
            <View key={id} role="listitem" style={styles.entry}>
              <View style={styles.margin}>
                <StageMarker stage={stage} icon={icon} tone={tone} />
                {next && (
                  <View
                    style={[styles.rail, next.stage === 'upcoming' && styles.railAhead]}
                  />
                )}
              </View>
              <Column gap="sm" fill style={[styles.words, next && styles.beforeNext]}>
                <Row gap="none" top>
                  <Column gap="none" fill>
                    <Text
                      variant="heading"
                      color={stage === 'upcoming' ? 'inkFaint' : 'ink'}
                    >
                      {title}
                    </Text>
                    <DetailLine text={detail} />
                  </Column>
                  {trailing}
                </Row>
                {content}
              </Column>
            </View>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  margin: { alignItems: 'center' },
  rail: { flex: 1, width: 2, backgroundColor: colors.brand },
  railAhead: { backgroundColor: colors.lineStrong },
  words: { paddingTop: space.xs },
  beforeNext: { paddingBottom: space.lg },
});
