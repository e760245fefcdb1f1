import { startApi } from '../../test/app/startApi';

import { attempt, withRetries } from './attempts';
import { toFailure } from './failure';
import { setViewer } from './viewer';

let phone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = startApi();
});

async function failureOf(request) {
  const outcome = withRetries(() => attempt(request)).catch(toFailure);
  await jest.runAllTimersAsync();
  return outcome;
}

test('a silent link gets one try and three more', async () => {
  const request = jest.fn(() => new Promise(() => {}));
  expect(await failureOf(request)).toEqual({ kind: 'unreachable' });
  expect(request).toHaveBeenCalledTimes(4);
});

test('with no connection nothing is sent', async () => {
  const request = jest.fn();
  phone.setOnline(false);
  expect(await failureOf(request)).toEqual({ kind: 'offline' });
  expect(request).not.toHaveBeenCalled();
});

test("a refusal isn't repeated, and keeps the server's reason", async () => {
  const request = jest.fn().mockRejectedValue({
    code: 'functions/permission-denied',
    details: { fault: 'failure.banned' },
  });
  expect(await failureOf(request)).toEqual({ kind: 'denied', fault: 'failure.banned' });
  expect(request).toHaveBeenCalledTimes(1);
});

test('retries stop when another person signs in', async () => {
  setViewer({ uid: 'A', account: null });
  const request = jest.fn(async () => {
    setViewer({ uid: 'B', account: null });
    throw { code: 'unavailable' };
  });
  expect(await failureOf(request)).toEqual({ kind: 'signedOut' });
  expect(request).toHaveBeenCalledTimes(1);
});
