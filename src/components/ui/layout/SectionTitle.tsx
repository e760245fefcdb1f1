import { StyleSheet } from 'react-native';

import { size, space } from '@/theme';

import { Button } from '../basics/Button';
import { Text } from '../basics/Text';

import { Row } from './Flex';

import type { Action } from '../basics/types';
import type { ReactElement } from 'react';

type Props = { title: string; link?: Action };

export function SectionTitle({ title, link }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <Text heading variant="heading" fill>
        {title}
      </Text>
      {link && (
        <Button
          {...link}
          aria-label={`${link.label}: ${title}`}
          variant="link"
          small
          style={styles.link}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall as its link's target, yet drawn closer to what it heads than to what is above.
  row: { minHeight: size.touch, marginTop: -space.sm, marginBottom: -space.md },
  link: { marginRight: -space.sm },
});
