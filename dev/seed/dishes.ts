// Dishes seen from above, as SVG fragments around the origin within a radius of 320.
import type { Random } from './random';

const GREENS = ['#9BC53D', '#5B9A45', '#7DB356'];

function drawCircle(radius: number, color: string, x = 0, y = 0): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function drawEllipse(width: number, height: number, color: string): string {
  return `<ellipse rx="${width}" ry="${height}" fill="${color}" stroke="#0002" stroke-width="2"/>`;
}

/** Repeats `shape` at random, up to `spread` from a point `distance` away in direction `angle`. */
function scatter(
  random: Random,
  shape: string,
  count: number,
  [angle, distance, spread]: [number, number, number],
): string {
  return Array.from({ length: count }, () => {
    const offset = Math.sqrt(random.getInteger(0, 100) / 100) * spread;
    return `<g transform="rotate(${angle}) translate(${distance}) rotate(${random.getInteger(0, 359)}) translate(${offset}) rotate(${random.getInteger(0, 359)})">${shape}</g>`;
  }).join('');
}

function arrangeInRing(
  shape: string,
  count: number,
  radius: number,
  stepAngle = 360 / count,
): string {
  return Array.from(
    { length: count },
    (_, index) => `<g transform="rotate(${index * stepAngle}) translate(${radius})">${shape}</g>`,
  ).join('');
}

function drawEgg(x: number, y: number): string {
  return drawCircle(92, '#FFF', x, y) + drawCircle(46, '#F5A623', x, y);
}

const BLUEBERRY = drawCircle(21, '#54509B') + drawCircle(5, '#39356E', 4, -4);
const STRAWBERRY =
  '<path d="M0 42C-52 0-36-36 0-30 36-36 52 0 0 42" fill="#D6404F"/><path d="M0 20C-18 0-12-14 0-12 12-14 18 0 0 20" fill="#F4A7A7"/>';
const CITRUS =
  drawCircle(62, '#F59B2D') +
  drawCircle(53, '#FFE2A8') +
  arrangeInRing(drawEllipse(20, 11, '#FBB040'), 8, 28);
const TOMATO = drawCircle(30, '#D8432F') + drawCircle(18, '#F08262');
const HERB = drawEllipse(13, 7, '#4F8F3F');

/** The first entry whose `pattern` matches a dish's name draws it. */
export const dishDrawings: { pattern: RegExp; draw(random: Random): string }[] = [
  {
    pattern: /yogurt|berry/i,
    draw: (random) =>
      drawCircle(320, '#F6E6EA') +
      scatter(random, drawEllipse(19, 12, '#C9964F'), 70, [20, 170, 115]) +
      scatter(random, BLUEBERRY, 26, [140, 175, 105]) +
      scatter(random, STRAWBERRY, 11, [260, 170, 100]),
  },
  {
    pattern: /ramen|noodle/i,
    draw: (random) =>
      drawCircle(320, '#C98B45') +
      scatter(
        random,
        '<path d="M-110 0q28-30 55 0t55 0 55 0 55 0" fill="none" stroke="#F3D588" stroke-width="13" stroke-linecap="round"/>',
        46,
        [0, 0, 170],
      ) +
      arrangeInRing(drawCircle(74, '#E3B79B') + drawCircle(56, '#C98A6D'), 3, 195, 28) +
      drawEgg(-130, -120) +
      scatter(random, HERB, 30, [140, 170, 70]),
  },
  {
    pattern: /curry|kettle/i,
    draw: (random) =>
      drawCircle(320, '#D9822B') +
      scatter(random, drawCircle(21, '#F0C27B'), 44, [0, 140, 140]) +
      scatter(random, drawEllipse(22, 9, '#FFFDF5'), 520, [180, 140, 160]) +
      scatter(random, HERB, 16, [0, 110, 110]),
  },
  {
    pattern: /salad|fig|taco/i,
    draw: (random) =>
      GREENS.map((color) => scatter(random, drawEllipse(72, 40, color), 26, [0, 0, 245])).join('') +
      scatter(random, TOMATO, 9, [0, 0, 230]) +
      scatter(random, '<rect width="36" height="36" rx="7" fill="#FBF3DC"/>', 12, [0, 0, 210]),
  },
  {
    pattern: /fruit/i,
    draw: (random) =>
      arrangeInRing(CITRUS, 11, 235) +
      arrangeInRing(STRAWBERRY, 9, 125) +
      scatter(random, BLUEBERRY, 12, [0, 0, 55]),
  },
  {
    pattern: /hummus/i,
    draw: (random) =>
      arrangeInRing(
        `${drawEllipse(75, 17, '#EE8A36')}<g transform="translate(0 44)">${drawEllipse(70, 15, '#8FBF5A')}</g>`,
        15,
        235,
      ) +
      drawCircle(150, '#E6CC98') +
      drawCircle(70, '#D4B04A') +
      scatter(random, drawCircle(5, '#B5452C'), 30, [0, 0, 110]),
  },
  {
    pattern: /pancake|morning/i,
    draw: (random) =>
      drawCircle(250, '#C98A3F', 14, 20) +
      drawCircle(245, '#EBC27C') +
      drawCircle(215, '#D99A4B') +
      scatter(random, drawEllipse(80, 48, '#A9601F'), 7, [0, 0, 80]) +
      '<rect x="-42" y="-42" width="84" height="84" rx="14" fill="#FCE9A2" transform="rotate(18)"/>' +
      scatter(random, BLUEBERRY, 10, [130, 215, 70]),
  },
  {
    pattern: /만두/,
    draw: () =>
      drawCircle(320, '#C9A066') +
      arrangeInRing(
        drawCircle(88, '#FAF1DF') + arrangeInRing(drawEllipse(28, 4, '#DCCBA8'), 11, 40),
        6,
        205,
      ) +
      drawCircle(85, '#FFF') +
      drawCircle(68, '#4A2A1A'),
  },
  {
    pattern: /salmon|grill/i,
    draw: (random) =>
      scatter(random, drawEllipse(22, 9, '#FFFDF5'), 600, [0, 0, 295]) +
      scatter(
        random,
        '<rect x="-36" y="-36" width="72" height="72" rx="13" fill="#F0805A"/><path d="M-30-8l22-22M-22 26l48-48M8 30l22-22" stroke="#FBC3A8" stroke-width="5"/>',
        15,
        [-30, 135, 115],
      ) +
      arrangeInRing(drawEllipse(85, 24, '#A5C460'), 6, -200, -15) +
      scatter(random, drawEllipse(19, 14, '#5B9A45'), 26, [230, 200, 75]),
  },
  {
    pattern: /./,
    draw: (random) =>
      drawCircle(320, '#F1E8D6') +
      ['#9BC53D', '#C93C3C', '#8A4B2A', '#F0B040', '#5B9A45', '#E2643C']
        .map((color, index) =>
          scatter(random, drawEllipse(38, 13, color), 30, [index * 60, 195, 72]),
        )
        .join('') +
      drawEgg(0, 0),
  },
];
