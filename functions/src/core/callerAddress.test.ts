import { callerAddress } from './callerAddress';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 198.51.100.2,203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:0DB8:0:1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1'],
  ['2001:db8::1:0:0:0:5', '2001:db8:0:1'],
  ['::1', '0:0:0:0'],
  [undefined, '127.0.0.1'],
])('forwarded for %s, the caller is %s', (forwarded, address) => {
  expect(
    callerAddress({ headers: { 'x-forwarded-for': forwarded }, ip: '127.0.0.1' }),
  ).toBe(address);
});
