import { FlatList, StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

import { Column } from '../layout/Flex';
import { pullToRefresh } from '../layout/pullToRefresh';
import { useBottomEdge } from '../layout/useBottomEdge';

import { ListCell } from './ListCell';
import { NextPage } from './NextPage';
import { NoRows } from './NoRows';
import { SavedCopyBanner } from './SavedCopyBanner';

import type { SkeletonShape } from './Skeleton';
import type { ListState } from '@/types/loading';
import type { ReactElement, ReactNode, Ref } from 'react';

type Props<Item> = {
  state: ListState<Item>;
  /** Keep it stable, and a change to one row re-renders only that row. */
  renderRow(row: Item): ReactNode;
  /** A `Guidance` that says what to do next. */
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** A title is drawn wherever this changes from one row to the next. */
  sectionOf?(row: Item): string;
  /** Joins the rows of a section into one card with lines between them. */
  divided?: boolean;
  skeleton?: SkeletonShape;
  ref?: Ref<FlatList<Item>>;
};

// Two screens either side of the visible one stay mounted, however long the list is.
const WINDOWING = { windowSize: 5, maxToRenderPerBatch: 4 };
// What a small phone shows of a list, without and with a header. The rest follows in batches.
const FIRST_HEIGHT = { alone: 580, underHeader: 400 };
const ROW_HEIGHT = { card: 104, divided: 80 };

export function PagedList<Item extends { id: string }>({
  state,
  renderRow,
  empty,
  header,
  footer,
  sectionOf,
  divided = false,
  skeleton,
  ref,
}: Props<Item>): ReactElement {
  const { rows, failure } = state;
  const { inset } = useBottomEdge();

  const rowHeight = skeleton?.height ?? ROW_HEIGHT[divided ? 'divided' : 'card'];
  const rowsInView = Math.ceil(
    FIRST_HEIGHT[header ? 'underHeader' : 'alone'] / rowHeight,
  );

  const startsSection = (index: number): boolean =>
    index === 0 ||
    index === rows.length ||
    sectionOf?.(rows[index]) !== sectionOf?.(rows[index - 1]);
  const loadNext = (): void => {
    // A page that failed waits for its button, or a dead link would be tried in a loop.
    if (state.hasMore && !state.isLoadingMore && !state.moreFailure) {
      state.loadMore();
    }
  };

  return (
    <View style={styles.list}>
      {failure && (state.savedAt !== null || rows.length > 0) && (
        <SavedCopyBanner {...state} failure={failure} />
      )}
      <FlatList
        ref={ref}
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({ item, index }) => (
          <ListCell
            row={item}
            renderRow={renderRow}
            title={startsSection(index) ? sectionOf?.(item) : undefined}
            divided={divided}
            opensGroup={!divided || startsSection(index)}
            closesGroup={!divided || startsSection(index + 1)}
          />
        )}
        ListHeaderComponent={
          header ? <Column style={styles.header}>{header}</Column> : null
        }
        ListEmptyComponent={
          <NoRows
            state={state}
            empty={empty}
            skeleton={skeleton}
            isUnderHeader={Boolean(header)}
          />
        }
        ListFooterComponent={
          <Column>
            <NextPage state={state} />
            {footer}
          </Column>
        }
        refreshControl={pullToRefresh(state)}
        onEndReached={loadNext}
        onEndReachedThreshold={0.5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: space.md + inset }]}
        tabIndex={0}
        initialNumToRender={rowsInView}
        {...WINDOWING}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, paddingTop: space.md, paddingHorizontal: space.gutter },
  header: { paddingBottom: space.md },
});
