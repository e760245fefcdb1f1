import Clock from 'lucide-react-native/icons/clock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet } from 'react-native';

import { Column, Meta, RemotePhoto, Tappable, Text } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';
import { useFormat } from '@/i18n';
import { radius, size, space } from '@/theme';

import type { Teaser } from '@duocmua/domain/articles';
import type { ReactElement } from 'react';

type Props = {
  teaser: Teaser;
  /** Puts the cover above the title, edge to edge. */
  isLead?: boolean;
};

export function TeaserRow({ teaser, isLead }: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, title, coverUrl, crop, publishedAt } = teaser;
  return (
    <Tappable
      onPress={() => navigation.navigate('Article', { articleId: id })}
      style={!isLead && styles.row}
      testID="article-row"
    >
      <RemotePhoto
        url={coverUrl}
        icon={crop ? Sprout : Newspaper}
        style={isLead ? styles.cover : styles.thumbnail}
      />
      <Column gap="xs" fill={!isLead} style={isLead && styles.words}>
        <Text variant={isLead ? 'title' : 'bodyMedium'} numberOfLines={3}>
          {title}
        </Text>
        {publishedAt !== null && <Meta icon={Clock} text={format.age(publishedAt)} />}
      </Column>
    </Tappable>
  );
}

export function renderTeaser(teaser: Teaser): ReactElement {
  return <TeaserRow key={teaser.id} teaser={teaser} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  thumbnail: {
    width: size.thumbnail,
    height: size.thumbnail,
    borderRadius: radius.control,
  },
  cover: { aspectRatio: 2 },
  words: { padding: space.md },
});
