import {diceOf, type Dice} from '../../dice';

type Palette = [ground: string, main: string, second: string, light: string];

const PALETTES: Palette[] = [
  ['#2B1055', '#FF5C7C', '#7A4BD0', '#FFC15E'],
  ['#04293A', '#2EC4B6', '#0B6E8A', '#F1FAEE'],
  ['#E8DCC0', '#D1495B', '#00798C', '#EDAE49'],
  ['#111111', '#F72585', '#4CC9F0', '#F8F4E3'],
  ['#283618', '#DDA15E', '#7F9448', '#FEFAE0'],
  ['#F4A261', '#264653', '#E2543A', '#FFF1D6'],
  ['#14213D', '#FCA311', '#3E68B8', '#E5E5E5'],
  ['#F7D6D0', '#B5234A', '#3D2C5E', '#FFFDF7'],
  ['#D7263D', '#1B1B3A', '#F49D37', '#FFEFD5'],
  ['#CFE8E0', '#0F5257', '#EF6F4C', '#FFFFFF'],
  ['#3A0F1F', '#E4572E', '#A3244C', '#F3CA8C'],
  ['#1F3FD8', '#FF9EC4', '#0B1660', '#FFF275'],
  ['#F2C230', '#20202A', '#E23E57', '#FFF8E1'],
  ['#22333B', '#C6AC8F', '#5E8B7E', '#EAE0D5'],
  ['#0B3D2E', '#B8E04A', '#1F8A70', '#FCEFCB'],
  ['#B8A9E8', '#35226B', '#FF7A59', '#FFF4E0'],
];

const circle = (x: number, y: number, r: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const rect = (x: number, y: number, w: number, h: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="${fill}"/>`;
const shape = (path: string, fill: string, opacity = 1) =>
  `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
const line = (path: string, width: number, colour: string) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
const turned = (degrees: number, x: number, y: number, content: string) =>
  `<g transform="rotate(${degrees} ${x} ${y})">${content}</g>`;
const times = (count: number, draw: (index: number) => string) =>
  Array.from({length: count}, (_, index) => draw(index)).join('');

/** Draws on a square of 100 by 100. */
type Motif = (dice: Dice, palette: Palette) => string;

const sunset: Motif = (dice, [ground, main, , light]) => {
  const swell = dice.pick([-9, -6, 6, 9]);
  const wave = (i: number) => `M-9 ${52 + i * 9}q29 ${swell} 59 0t59 0V110H-9z`;
  return (
    circle(dice.between(34, 66), 44, dice.between(20, 29), light) +
    times(6, i => shape(wave(i), i % 2 ? ground : main, 0.88))
  );
};

const rings: Motif = (dice, [ground, main, , light]) => {
  const drift = dice.between(20, 42) / 10;
  const fillOf = (i: number) => (i % 2 ? ground : i === 6 ? light : main);
  const discs = times(8, i =>
    circle(50 + i * drift, 50, 45 - i * 5.6, fillOf(i)),
  );
  return turned(dice.between(0, 359), 50, 50, discs);
};

const peaks: Motif = (dice, [, main, second, light]) =>
  circle(
    dice.pick([22, 76]),
    dice.between(18, 28),
    dice.between(6, 11),
    light,
  ) +
  shape(`M8 86L${dice.between(34, 46)} ${dice.between(16, 30)}L74 86z`, main) +
  shape(
    `M38 86L${dice.between(60, 70)} ${dice.between(36, 50)}L93 86z`,
    second,
    0.88,
  );

const levels: Motif = (dice, [, main, second]) => {
  const count = dice.between(9, 15);
  const pitch = 84 / count;
  return times(count, i => {
    const height = dice.between(14, 80);
    const fill = i % 3 ? main : second;
    return rect(9.5 + i * pitch, 50 - height / 2, pitch * 0.6, height, fill);
  });
};

const tiles: Motif = (dice, [, ...inks]) => {
  const across = dice.between(2, 4);
  const size = 100 / across;
  return times(across ** 2, i => {
    const [x, y] = [(i % across) * size, Math.floor(i / across) * size];
    const quarter = `M${x} ${y}h${size}a${size} ${size} 0 0 1 ${-size} ${size}z`;
    const tile = shape(quarter, dice.pick(inks));
    return turned(90 * dice.between(0, 3), x + size / 2, y + size / 2, tile);
  });
};

const arches: Motif = (dice, [, ...inks]) => {
  const [x, y] = [dice.between(38, 62), dice.between(48, 62)];
  const arch = (r: number) =>
    `M${x - r} 101V${y}a${r} ${r} 0 0 1 ${2 * r} 0V101`;
  const bands = times(4, i => line(arch(8 + i * 9), 7, inks[i % 3]!));
  return turned(dice.pick([0, 0, 90, 180]), 50, 50, bands);
};

const rays: Motif = (dice, [ground, main, second, light]) => {
  const [x, y] = [dice.between(28, 72), dice.between(30, 70)];
  const count = 2 * dice.between(5, 9);
  const ray = `M${x} ${y}l140 ${-240 / count}v${480 / count}z`;
  return (
    times(count, i =>
      turned((i * 360) / count, x, y, shape(ray, i % 2 ? main : second)),
    ) +
    circle(x, y, 18, ground) +
    circle(x, y, 13, light)
  );
};

const halftone: Motif = (dice, [, main, , light]) => {
  const [focusX, focusY] = [dice.between(1, 6), dice.between(1, 6)];
  return times(64, i => {
    const [column, row] = [i % 8, Math.floor(i / 8)];
    const away = Math.hypot(column - focusX, row - focusY);
    const radius = Math.max(0.9, 5.4 - away * 0.75);
    return circle(
      11.5 + column * 11,
      11.5 + row * 11,
      radius,
      away ? main : light,
    );
  });
};

const skyline: Motif = (dice, [, main, second, light]) =>
  circle(
    dice.between(22, 78),
    dice.between(24, 36),
    dice.between(12, 18),
    light,
  ) +
  times(8, i => rect(i * 12.5, dice.between(38, 62), 13, 70, second)) +
  times(6, i => rect(i * 17, dice.between(60, 86), 17.5, 50, main));

const eclipse: Motif = (dice, [ground, main, second, light]) =>
  turned(
    dice.pick([0, 0, -30, 45, 90]),
    50,
    50,
    circle(50, 50, 37, main) +
      times(6, i => rect(0, 50 + i * 6.5, 100, 1 + i * 0.7, ground)) +
      circle(
        dice.between(24, 76),
        26,
        dice.between(9, 15),
        dice.pick([second, light]),
      ),
  );

const MOTIFS = [
  sunset,
  rings,
  peaks,
  levels,
  tiles,
  arches,
  rays,
  halftone,
  skyline,
  eclipse,
];

const lineUp: Motif = (dice, [, main, second, light]) => {
  const figure = (x: number, y: number, fill: string) =>
    circle(x, y, 12, fill) +
    shape(`M${x - 21} 101V${y + 35}a21 21 0 0 1 42 0V101z`, fill);
  const behind = dice.pick([[], [28], [72], [25, 75]]);
  return (
    circle(dice.between(40, 60), 44, dice.between(30, 38), light) +
    behind.map(x => figure(x, dice.between(40, 50), second)).join('') +
    figure(50, dice.between(44, 52), main)
  );
};

function paint(seed: string, motifs: Motif[]): string {
  const dice = diceOf(seed);
  const palette = dice.pick(PALETTES);
  const content =
    rect(0, 0, 100, 100, palette[0]) + dice.pick(motifs)(dice, palette);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000" viewBox="0 0 100 100">${content}</svg>`;
}

export const drawCover = (seed: string): string => paint(seed, MOTIFS);
export const drawArtist = (seed: string): string => paint(seed, [lineUp]);
