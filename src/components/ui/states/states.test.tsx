import { MINUTE_MS } from '@duocmua/domain/dates';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { Text } from '../basics/Text';

import { Loaded } from './Loaded';
import { PagedList } from './PagedList';

import '@/i18n/i18n';

jest.useFakeTimers();

const OFFLINE = { kind: 'offline' };
const ROWS = [{ id: 'a1' }, { id: 'a2' }, { id: 'b1' }];
const STATUS = {
  isLoading: false,
  isRefreshing: false,
  failure: null,
  savedAt: Date.now() - 30 * MINUTE_MS,
  refresh: jest.fn(),
};
const PAGING = {
  rows: [],
  hasMore: false,
  isLoadingMore: false,
  moreFailure: null,
  loadMore: jest.fn(),
};

const renderRow = jest.fn(row => <Text>{row.id}</Text>);
const list = state => (
  <PagedList
    state={{ ...STATUS, ...PAGING, ...state }}
    renderRow={renderRow}
    sectionOf={row => row.id[0]}
    empty={<Text testID="empty" />}
  />
);
const loaded = state => (
  <Loaded compact state={{ ...STATUS, ...state }}>
    {renderRow}
  </Loaded>
);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['a list', list({ rows: ROWS, failure: OFFLINE })],
  ['a detail', loaded({ data: ROWS[0], failure: OFFLINE })],
])('%s that fails to refresh stays, with its age', (_, element) => {
  render(element);
  expect(screen.getByText('a1')).toBeOnTheScreen();
  expect(screen.getByText('Cập nhật 30 phút trước')).toBeOnTheScreen();
});

test.each([
  [{}, true],
  [{ isLoading: true, savedAt: null }, false],
  [{ failure: OFFLINE, savedAt: null }, false],
  [{ hasMore: true }, false],
])('no rows with %j is called empty: %s', (state, isEmpty) => {
  render(list(state));
  expect(screen.queryByTestId('empty') !== null).toBe(isEmpty);
});

test('the end of the list loads a page, but a failed page waits for its button', () => {
  const reachEnd = () => screen.UNSAFE_getByType(FlatList).props.onEndReached();
  render(list({ rows: ROWS, hasMore: true }));
  reachEnd();
  screen.rerender(list({ rows: ROWS, hasMore: true, moreFailure: OFFLINE }));
  reachEnd();
  expect(PAGING.loadMore).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByRole('button', { name: 'Thử lại' }));
  expect(PAGING.loadMore).toHaveBeenCalledTimes(2);
});

test('each section is titled once', () => {
  render(list({ rows: ROWS }));
  expect(screen.getAllByRole('heading').map(title => title.props.children)).toEqual([
    'a',
    'b',
  ]);
});

test('a change to one row renders only that row', () => {
  render(list({ rows: ROWS }));
  renderRow.mockClear();
  const liked = { id: 'a2', likeCount: 1 };
  screen.rerender(list({ rows: [ROWS[0], liked, ROWS[2]] }));
  expect(renderRow.mock.calls).toEqual([[liked]]);
});

test('null data is not found', () => {
  render(loaded({ data: null }));
  expect(screen.getByText('Không tìm thấy nội dung này')).toBeOnTheScreen();
});

test('a saved copy is withheld once the server denies it', () => {
  render(loaded({ data: ROWS[0], failure: { kind: 'denied' } }));
  expect(screen.queryByText('a1')).toBeNull();
  expect(screen.getByText('Bạn không có quyền với mục này')).toBeOnTheScreen();
});
