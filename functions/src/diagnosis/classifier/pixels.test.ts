import sharp from 'sharp';

import { renderView } from './pixels';
import { findFlaw, QUALITY_VIEW } from './quality';

const SPOTTED_LEAF = Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <pattern id="spots" width="70" height="70" patternUnits="userSpaceOnUse">
      <rect width="70" height="70" fill="#6a4"/><circle cx="30" cy="30" r="9" fill="#531"/>
    </pattern>
    <rect width="800" height="600" fill="url(#spots)"/>
    <rect width="20" height="600" fill="#f00"/>
  </svg>`);

const leaf = () => sharp(SPOTTED_LEAF).removeAlpha().jpeg();
const render = async (image, view = QUALITY_VIEW) =>
  renderView(sharp(await image.toBuffer()), view);

describe('renderView', () => {
  it('turns a photo upright and keeps its whole frame', async () => {
    const { width, height } = await render(leaf().withMetadata({ orientation: 6 }));
    expect([width, height]).toEqual([256, 341]);
  });

  it('bounds the size of a thin strip', async () => {
    const { width, height } = await render(leaf().resize(1600, 2, { fit: 'fill' }));
    expect([width, height]).toEqual([576, 256]);
  });

  it('mirrors left to right', async () => {
    const { data } = await render(leaf().png(), { side: 256, mirror: true });
    expect([...data.subarray(-3)]).toEqual([255, 0, 0]);
  });

  it.each([
    ['grey', () => leaf().toColourspace('b-w')],
    ['CMYK', () => leaf().toColourspace('cmyk')],
    ['16-bit', () => leaf().toColourspace('rgb16').png()],
    ['transparent', () => sharp(SPOTTED_LEAF).png()],
  ])('gives three bytes a pixel for a %s photo', async (_, make) => {
    expect((await render(make())).data).toHaveLength(341 * 256 * 3);
  });
});

describe('findFlaw', () => {
  const shake = { width: 61, height: 3, kernel: Array(183).fill(1) };

  it.each([
    ['a clear photo', null, () => leaf()],
    ['a photo in shade', null, () => leaf().linear(0.55)],
    ['a photo at night', 'tooDark', () => leaf().linear(0.2)],
    ['a photo out of focus', 'blurred', () => leaf().blur(8)],
    ['a shaken photo', 'blurred', () => leaf().convolve(shake)],
  ])('judges %s: %s', async (_, flaw, make) => {
    expect(findFlaw(await render(make()))).toBe(flaw);
  });
});
