import { Children, Fragment } from 'react';
import { isValidElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/theme';

import { Text } from '../basics/Text';
import { Divider } from '../layout/Divider';
import { Column } from '../layout/Flex';

import { Card } from './Card';

import type { ReactElement, ReactNode } from 'react';

type Props = { title?: string; children: ReactNode };

/** Rows in one card with lines between them, under an optional caption. */
export function RowGroup({ title, children }: Props): ReactElement {
  return (
    <Column gap="sm">
      {title ? (
        <Text heading variant="smallStrong" color="inkSoft">
          {title}
        </Text>
      ) : null}
      <Card flush style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider inset />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.row } });
