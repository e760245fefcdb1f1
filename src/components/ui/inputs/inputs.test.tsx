import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { CodeBoxes } from './CodeBoxes';
import { SearchBar } from './SearchBar';
import { weeksOf } from './weeksOf';

import '@/i18n/i18n';

jest.useFakeTimers();

test('a search is reported once, when typing pauses, and at once when cleared', () => {
  const onSearch = jest.fn();
  render(<SearchBar label="Search" onSearch={onSearch} />);
  for (const step of ['l', 'lu', 'lúa ']) {
    fireEvent.changeText(screen.getByLabelText('Search'), step);
    act(() => jest.advanceTimersByTime(200));
  }
  act(() => jest.advanceTimersByTime(200));
  fireEvent.press(screen.getByRole('button'));
  act(() => jest.advanceTimersByTime(0));
  expect(onSearch.mock.calls).toEqual([['lúa'], ['']]);
});

test('a code pasted with its message gives the digits', () => {
  const onChange = jest.fn();
  render(<CodeBoxes label="Code" length={6} value="" onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Code'), 'Mã: 123 456, dùng trong 5 phút');
  expect(onChange).toHaveBeenCalledWith('123456');
});

test('a month that starts on a Sunday fills all six weeks', () => {
  const weeks = weeksOf('2027-08');
  expect(weeks[0]).toEqual([...Array(6).fill(null), '2027-08-01']);
  expect(weeks[5].slice(0, 3)).toEqual(['2027-08-30', '2027-08-31', null]);
});
