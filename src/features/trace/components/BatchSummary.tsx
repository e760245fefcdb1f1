import { batchFacts, formatBatchCode } from '@duocmua/domain/trace';
import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Divider, Fact, Pill, Row, Text } from '@/components/ui';
import { PhotoGallery } from '@/features/photos';
import { size } from '@/theme';

import { useTraceWords } from '../hooks/useTraceWords';

import type { Trace } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

export function BatchSummary({ trace }: { trace: Trace }): ReactElement {
  const words = useTraceWords();
  const { product, code, photoUrl, certifications } = trace;
  return (
    <Card testID="batch">
      <Row gap="md">
        <Column gap="sm" fill>
          <Text heading variant="screenTitle">
            {product}
          </Text>
          <Pill label={formatBatchCode(code)} icon={QrCode} />
        </Column>
        {photoUrl ? (
          <View style={styles.photo}>
            <PhotoGallery urls={[photoUrl]} />
          </View>
        ) : null}
      </Row>
      <Divider />
      {batchFacts(trace, words, Date.now()).map(fact => (
        <Fact key={fact.label} {...fact} />
      ))}
      {certifications.length > 0 && (
        <>
          <Divider />
          <Text variant="small" color="inkSoft">
            {words.declared}
          </Text>
          <Row wrap>
            {certifications.map(name => (
              <Pill key={name} label={name} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: size.thumbnail } });
