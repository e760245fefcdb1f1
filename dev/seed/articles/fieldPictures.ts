import {
  box,
  CLOUD,
  FARMER,
  INK,
  line,
  oval,
  PALM,
  put,
  ripples,
  scene,
  shape,
  sun,
  times,
  treeLine,
  tuft,
  tufts,
} from './shapes';

const horizon = (y: number): string =>
  sun(600, 74) +
  put(250, 62, CLOUD) +
  treeLine(y) +
  put(90, y + 6, PALM) +
  put(160, y + 6, PALM, 0.72) +
  put(750, y + 6, PALM, 0.9);

export const PADDY = scene(
  INK.sky,
  horizon(226),
  box([0, 226, 800, 224], INK.young),
  tufts(276, 0.36, INK.fresh),
  tufts(340, 0.58, INK.fresh),
  put(392, 408, FARMER, 1.42),
  tufts(462, 1, INK.leaf),
);

export const SLUICE = scene(
  INK.sky,
  horizon(230),
  box([0, 230, 800, 220], INK.fresh),
  shape('M320 230H480L780 450H20z', INK.water),
  box([290, 206, 220, 130], INK.river),
  line('M300 248H500M300 292H500', '#FFFFFF44', 6),
  line('M400 206V120', '#4B5563', 10),
  times(2, side => box([256 + side * 248, 150, 40, 200], '#E9E4D8', 6)),
  box([240, 142, 320, 30], INK.paper, 8),
  oval(400, 100, 40, INK.red) + oval(400, 100, 28, INK.sky),
  line('M370 100h60M400 70v60', INK.red, 8),
  put(190, 190, ripples(380), 0.5),
  times(2, side => put(50 + side * 700, 400, tuft(INK.deep), 1.1)),
);

const sack = box([-44, -44, 88, 46], INK.straw, 20) + line('M-22-22H22', INK.gold, 6);

export const RICE_BOAT = scene(
  INK.dawn,
  horizon(226),
  box([0, 226, 800, 224], INK.water),
  put(540, 330, FARMER, 0.95),
  times(3, row =>
    times(3 - row, step => put(280 + row * 44 + step * 88, 306 - row * 44, sack)),
  ),
  shape(
    'M120 262Q260 312 420 306T690 270Q650 376 560 380H260Q170 366 120 262z',
    '#5B3820',
  ),
  shape('M120 262Q170 280 232 292L250 379Q168 362 120 262z', INK.red),
  oval(196, 316, 22, 'white', 13) + oval(191, 316, 9, '#1F2223'),
  ripples(386),
);

const bale =
  box([0, -80, 170, 160], INK.gold, 60) +
  oval(20, 0, 80, INK.straw) +
  line(
    'M20 0a10 10 0 0 1 20 0a22 22 0 0 1-44 0a34 34 0 0 1 68 0a48 48 0 0 1-96 0',
    '#D99A24',
    6,
  );
const mushroom =
  box([-12, -40, 24, 42], INK.paper, 10) + shape('M-38-32Q-34-84 0-84T38-32z', '#8B7362');

export const STRAW = scene(
  INK.sky,
  horizon(226),
  box([0, 226, 800, 224], '#DDB45F'),
  tufts(290, 0.24, '#B98A38'),
  put(110, 270, bale, 0.36) + put(650, 290, bale, 0.46),
  oval(410, 392, 190, '#B98A38', 18),
  put(330, 276, bale, 1.42),
  put(570, 424, mushroom, 1.1) + put(510, 430, mushroom, 0.7),
);

export const WATER_TUBE = scene(
  INK.sky,
  sun(690, 80),
  times(6, step =>
    put(
      [50, 160, 270, 530, 640, 750][step],
      226,
      tuft(step % 2 ? INK.fresh : INK.leaf),
      1.7,
    ),
  ),
  box([0, 220, 800, 230], INK.soil),
  box([0, 356, 800, 94], INK.bark),
  box([350, 128, 100, 278], INK.paper, 8),
  box([350, 356, 100, 50], INK.water, 8),
  oval(400, 130, 50, '#CFD6D2', 12),
  times(15, hole =>
    oval(372 + (hole % 3) * 28, 244 + Math.floor(hole / 3) * 35, 5, '#64748B'),
  ),
  line('M490 228V350M478 242l12-14 12 14M478 336l12 14 12-14', 'white', 6),
);

const GREENS = ['#C3D95B', '#8CC04B', '#4C9A3F', '#1F6B35'];

export const LEAF_CHART = scene(
  INK.mist,
  tufts(470, 1.8, INK.young),
  box([196, 110, 408, 230], INK.paper, 22),
  times(4, step => box([216 + step * 94, 130, 86, 190], GREENS[step], 10)),
  shape('M410 450Q404 200 470 30Q484 220 462 450z', '#5FA845'),
  line('M436 450Q440 220 468 60', INK.mist, 3),
);
