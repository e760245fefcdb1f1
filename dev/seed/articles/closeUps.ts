import {
  box,
  FOLIAGE,
  halo,
  INK,
  leaf,
  line,
  oval,
  put,
  scene,
  shape,
  times,
  tuft,
  tufts,
} from './shapes';

const hopper =
  line(
    'M-18-20l-34-18M-20 4l-40 6M-18 26l-30 40M18-20l34-18M20 4l40 6M18 26l30 40',
    '#4A2E18',
    5,
  ) +
  oval(0, 10, 27, INK.bark, 56) +
  oval(-12, 28, 17, '#D9B27CCC', 52) +
  oval(12, 28, 17, '#C99B5FCC', 52) +
  oval(0, -46, 20, INK.bark, 17) +
  oval(-13, -52, 6, '#1F2223') +
  oval(13, -52, 6, '#1F2223');

export const PLANTHOPPER = scene(
  INK.mist,
  tufts(480, 3.4, INK.young),
  tufts(480, 1.7, INK.fresh),
  line('M490 310L590 410', INK.bark, 38),
  oval(390, 205, 152, INK.deep) + oval(390, 205, 132, INK.paper),
  shape('M352 79Q390 67 428 79V331Q390 343 352 331z', INK.young),
  put(390, 196, hopper, 1.35, 12),
);

const bag = (band: string): string =>
  shape(
    'M-100-150H100L92-124Q116 0 94 126L102 150H-102L-94 126Q-116 0-92-124z',
    INK.paper,
  ) +
  box([-96, -112, 192, 34], band, 4) +
  oval(0, -4, 54, band) +
  put(0, 32, tuft('white'), 0.72) +
  times(3, step =>
    box([-72 + step * 52, 78, 40, 34], [INK.river, INK.gold, INK.red][step], 8),
  );

export const FERTILIZER = scene(
  INK.dawn,
  halo(INK.straw),
  box([0, 370, 800, 80], INK.soil),
  put(200, 278, bag(INK.river), 0.74, -6),
  put(600, 278, bag(INK.red), 0.74, 6),
  put(400, 240, bag(INK.leaf), 1.06),
  oval(508, 92, 44, INK.deep) + line('M488 92l14 16 26-30', 'white', 10),
);

const mango = (fill: string): string =>
  shape(
    'M0 0C60-6 78 60 56 112C42 146 4 172-22 164C-36 158-30 140-42 116C-70 60-52 6 0 0z',
    fill,
  ) + line('M26 28Q46 52 40 84', '#FFFFFF77', 8);

export const DIARY = scene(
  INK.mist,
  FOLIAGE,
  halo(INK.young),
  put(
    390,
    228,
    box([-130, -166, 260, 332], INK.deep, 18) +
      box([-112, -154, 232, 308], INK.paper, 12) +
      times(4, row =>
        put(
          0,
          row * 70 - 104,
          line('M-74 0l12 14 22-26', INK.leaf, 9) +
            line('M-14-6H88M-14 14H48', '#C9C3B4', 8) +
            line('M-142 0h42', INK.gold, 10),
        ),
      ),
    1,
    -6,
  ),
  put(
    566,
    130,
    box([-14, 0, 28, 200], INK.gold) +
      box([-14, -22, 28, 28], INK.red, 6) +
      shape('M-14 200L0 238L14 200z', INK.bark),
    1,
    16,
  ),
);

const cherries = times(9, berry => {
  const [x, y] = [Math.cos(berry * 2.4), Math.sin(berry * 2.4)].map(
    part => part * 17 * Math.sqrt(9 - berry),
  );
  return (
    oval(x, y, 24, ['#B02A25', INK.red, '#E8603C'][berry % 3]) +
    oval(x - 7, y - 8, 5, '#FFFFFF88')
  );
});

export const COFFEE = scene(
  INK.dawn,
  halo(INK.straw),
  line('M-10 150Q380 190 810 310', INK.bark, 14),
  times(
    5,
    node =>
      put(70 + node * 150, 156 + node * 27, leaf(INK.leaf), 1.15, -52) +
      put(70 + node * 150, 156 + node * 27, leaf(INK.deep), 1.25, 74),
  ),
  put(310, 200, cherries, 1.12) + put(490, 238, cherries, 1.12),
);

export const DURIAN = scene(
  INK.sky,
  FOLIAGE,
  halo(INK.paper),
  line('M-10 70Q400 20 810 60', INK.bark, 34) + line('M400 46V130', INK.bark, 18),
  put(300, 50, leaf(INK.deep), 1, 140) + put(500, 48, leaf(INK.leaf), 1, 36),
  times(28, spike =>
    put(400, 262, shape('M-19-120L0-154L19-120z', '#6E9431'), 1, (spike * 360) / 28),
  ),
  oval(400, 262, 128, '#9DB93F'),
  times(60, spike =>
    put(
      400,
      262,
      put(
        0,
        -14.5 * Math.sqrt(spike + 0.5),
        shape('M-10 8L0-14L10 8z', '#6E9431') + shape('M0-14L10 8H0z', '#CFDC73'),
      ),
      1,
      spike * 137.5,
    ),
  ),
);

export const BAGGED_MANGO = scene(
  INK.mist,
  FOLIAGE,
  halo(INK.paper),
  line('M-10 40Q400 90 810 30', INK.bark, 20),
  line('M306 62V196M486 62V170', INK.leaf, 7),
  times(6, step =>
    put(
      90 + step * 124,
      52,
      leaf(step % 2 ? INK.leaf : INK.deep),
      0.9,
      step < 3 ? 140 : 36,
    ),
  ),
  put(304, 190, mango(INK.gold), 1.15),
  shape('M466 150H506L498 180L566 232V390H406V232L474 180z', '#D2A566'),
  line('M480 190L446 250M492 190L528 250M420 372H552', '#B5854A', 5),
  line('M468 178H504', INK.deep, 8),
);

const chili = (fill: string): string =>
  line('M0 6V-60', INK.leaf, 8) +
  shape('M-24 14C-34 90-14 170 34 214C14 150 32 80 24 14z', fill) +
  shape('M-28 22Q0-20 28 22L10 16L0 28L-10 16z', INK.deep) +
  line('M-11 44Q-14 84-6 116', '#FFFFFF77', 6);

export const CHILI = scene(
  INK.dawn,
  FOLIAGE,
  halo(INK.paper),
  line('M130-10Q280 140 810 26', INK.leaf, 12),
  times(4, step =>
    put(230 + step * 120, 66, leaf(step % 2 ? INK.fresh : INK.deep), 0.8, -34),
  ),
  put(300, 136, chili(INK.red), 1.1, 14) +
    put(400, 150, chili('#B02A25'), 1.2) +
    put(500, 138, chili(INK.fresh), 1, -12),
);
