import { boardId, searchRows } from '@duocmua/domain/prices';
import ChartLine from 'lucide-react-native/icons/chart-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import {
  Column,
  Guidance,
  PagedList,
  RegionSelect,
  SearchBar,
  Tabs,
  Text,
  wholeList,
} from '@/components/ui';

import { useCategoryOptions } from '../hooks/useCategoryOptions';
import { boardSource } from '../services/sources';

import { BoardRow } from './BoardRow';

import type { BoardChoice } from '../hooks/useBoardChoice';
import type { Action } from '@/components/ui';
import type { PriceRow } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';
import type { FlatList } from 'react-native';

type Props = { choice: BoardChoice; publish: Action | undefined };

const renderRow = (row: PriceRow): ReactElement => <BoardRow row={row} />;

export function Board({ choice, publish }: Props): ReactElement {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  const [text, setText] = useState('');
  const id = boardId(choice);
  const board = useRead(boardSource, id);
  const list = useRef<FlatList<PriceRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [id]);
  const rows = useMemo(() => {
    const all = board.data ?? [];
    return text ? searchRows(all, text) : all;
  }, [board.data, text]);
  const [other] = categories.filter(({ value }) => value !== choice.category);

  const empty = text ? (
    <Guidance
      icon={SearchX}
      title={t('prices.noMatch.title', { text })}
      text={t('prices.noMatch.text')}
      action={{
        label: t('prices.noMatch.other', { category: other.label }),
        onPress: () => choice.chooseCategory(other.value),
      }}
    />
  ) : (
    <Guidance
      icon={ChartLine}
      title={t('prices.empty.title')}
      text={t('prices.empty.text')}
      action={publish}
    />
  );

  return (
    <>
      <Tabs
        options={categories}
        value={choice.category}
        onChange={choice.chooseCategory}
      />
      <PagedList
        ref={list}
        divided
        state={wholeList(board, rows)}
        renderRow={renderRow}
        empty={empty}
        header={
          <Column gap="sm">
            <RegionSelect value={choice.regionCode} onChange={choice.chooseRegion} />
            <SearchBar label={t('prices.search')} onSearch={setText} />
          </Column>
        }
        footer={
          rows.length > 0 && (
            <Text variant="small" color="inkSoft" centered>
              {t('prices.disclaimer')}
            </Text>
          )
        }
      />
    </>
  );
}
