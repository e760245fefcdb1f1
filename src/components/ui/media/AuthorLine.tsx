import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { typeScale } from '@/theme';

import { Pill } from '../basics/Pill';
import { Text } from '../basics/Text';
import { Column, Row } from '../layout/Flex';

import { Avatar } from './Avatar';

import type { Byline } from '@duocmua/domain/accounts';
import type { ReactElement, ReactNode } from 'react';

type Props = {
  author: Omit<Byline, 'authorId'>;
  /** Under the name: an age or a place. */
  detail?: string;
  trailing?: ReactNode;
};

export function AuthorLine({ author, detail, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar name={author.authorName} url={author.authorAvatarUrl} />
      <Column gap="xxs" fill>
        <Row>
          <Text variant="heading" fill numberOfLines={1}>
            {author.authorName ?? t('common.formerMember')}
          </Text>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </Row>
        <Row wrap>
          {author.authorIsExpert && <Pill icon={BadgeCheck} label={t('common.expert')} />}
          {detail ? (
            <Text variant="small" color="inkSoft">
              {detail}
            </Text>
          ) : null}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A button overflows the name's line, so that the line below keeps its full width.
  trailing: { height: typeScale.heading.lineHeight, justifyContent: 'center' },
});
