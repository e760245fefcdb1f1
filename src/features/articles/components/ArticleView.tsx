import { dayOf, formatDay } from '@duocmua/domain/dates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { useBottomEdge } from '@/components/ui';
import { useSettings } from '@/config';
import { useDevice } from '@/device';
import { useToastAction } from '@/features/shell';
import { useFormat } from '@/i18n';
import { colors } from '@/theme';

import { articlePage } from '../services/articlePage';
import { isSecureLink } from '../services/markdown';

import type { ShownArticle } from '../services/articlePage';
import type { ReactElement } from 'react';

export function ArticleView({ article }: { article: ShownArticle }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { HtmlView } = useDevice();
  const { photoBaseUrl } = useSettings();
  const { inset } = useBottomEdge();
  const { title, crop, publishedAt } = article;
  const topic = crop ? format.crop(crop) : t('articles.kinds.news');
  const date = publishedAt ? formatDay(dayOf(publishedAt)) : '';
  const html = useMemo(
    () => articlePage(article, { topic, date, photoBaseUrl }),
    [article, topic, date, photoBaseUrl],
  );
  const opening = useToastAction(
    async (url: string) => isSecureLink(url) && Linking.openURL(url),
  );
  return (
    <View style={[styles.sheet, { paddingBottom: inset }]}>
      <HtmlView html={html} title={title} onOpenLink={opening.run} />
    </View>
  );
}

const styles = StyleSheet.create({ sheet: { flex: 1, backgroundColor: colors.card } });
