import { FITTED, keepInFrame, zoomAbout } from './zoom';

const FRAME = { width: 360, height: 500 };

test('the spot under the fingers stays there, between 1 and 5 times', () => {
  const spot = { x: 280, y: 200 };
  const doubled = zoomAbout(FITTED, 2, spot, FRAME);
  expect(doubled).toEqual({ scale: 2, x: -100, y: 50 });
  expect(zoomAbout(doubled, 10, spot, FRAME)).toEqual({ scale: 5, x: -400, y: 200 });
  expect(zoomAbout(doubled, 0.1, spot, FRAME)).toEqual(FITTED);
});

test('a drag stops at the edge of the photo', () => {
  const far = { scale: 2, x: 999, y: -999 };
  expect(keepInFrame(far, FRAME, 4 / 3)).toEqual({ scale: 2, x: 180, y: -20 });
  expect(keepInFrame(far, FRAME, 1 / 2)).toEqual({ scale: 2, x: 70, y: -250 });
});
