import { drawPicture } from '../forum/pictures';

import type { Picture } from '../forum/pictures';
import type { Random } from '../random';

export type Goods = Picture | 'sacks';

function sacks(random: Random): string {
  const band = random.pick(['#1b72b4', '#2f8a3c', '#c9562a']);
  const pile = Array.from({ length: 16 }, (_none, index) => {
    const row = 3 - Math.floor(index / 4);
    const place = `${(index % 4) * 250 - (row % 2) * 120 - 30} ${row * 135 + 50}`;
    return `<g transform="translate(${place}) rotate(${random.between(-3, 3)})"><rect width="245" height="145" rx="48" fill="#f4f1e8" stroke="#b9b2a0" stroke-width="5"/><rect x="80" y="3" width="85" height="139" fill="${band}"/><circle cx="122" cy="72" r="26" fill="#f6d44a"/></g>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"><rect width="800" height="600" fill="#6d5f4c"/>${pile.join('')}</svg>`;
}

export function drawGoods(goods: Goods, random: Random): string {
  return goods === 'sacks' ? sacks(random) : drawPicture(goods, random);
}
