import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { SettingsContext } from '@/config';

import { RemotePhoto } from './RemotePhoto';

const BASE = 'https://photos.example';

function requested(props) {
  render(
    <SettingsContext value={{ photoBaseUrl: BASE }}>
      <RemotePhoto {...props} />
    </SettingsContext>,
  );
  return screen.UNSAFE_queryByType(Image)?.props.source.uri;
}

test('one of our photos loads as a thumbnail unless asked for in full', () => {
  const url = `${BASE}/owner/ab12.jpg`;
  expect(requested({ url })).toBe(`${BASE}/owner/ab12.thumb.jpg`);
  expect(requested({ url, full: true })).toBe(url);
});

test.each([
  null,
  'https://other.example/owner/ab12.jpg',
  `${BASE}.other.example/owner/ab12.jpg`,
  `${BASE}/../ab12.jpg`,
])('%s is never requested', url => {
  expect(requested({ url })).toBeUndefined();
});
