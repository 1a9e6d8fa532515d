// Demo photos for trip albums, drawn as 1280 × 960 SVG. Equal seeds give equal pictures.
import { createRandom, type Random } from './random';

/** Sky top, horizon, ground or water, silhouettes. */
const PALETTES = [
  ['#5FA8D3', '#DDF1F4', '#2A86A8', '#1D4E5F'],
  ['#6E6299', '#F5A884', '#54467F', '#241F3D'],
  ['#EE9B6A', '#FCE3B0', '#B8666A', '#4E2C3C'],
  ['#161D45', '#4E5194', '#232A5C', '#0E1129'],
  ['#8CC7C0', '#F6EBD0', '#3E9490', '#1E4A48'],
] as const;

type DrawForeground = (random: Random, groundColor: string, shapeColor: string) => string;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawWater(random: Random, color: string): string {
  const ripples = repeatShape(
    26,
    () =>
      `<rect x="${random.getInteger(0, 1200)}" y="${random.getInteger(600, 940)}" width="${random.getInteger(50, 170)}" height="6" rx="3" fill="#FFF" opacity="0.22"/>`,
  );
  return `<rect y="580" width="1280" height="380" fill="${color}"/>${ripples}`;
}

const foregrounds = {
  boat: (random, groundColor, shapeColor) => `${drawWater(random, groundColor)}
    <g transform="translate(${random.getInteger(420, 820)} 660)">
      <path d="M-130 0h260l-45 52h-175z" fill="${shapeColor}"/>
      <path d="M-6-16v-290L-140-16zM12-16v-230L120-16z" fill="#FFF8EC"/>
    </g>`,
  lighthouse: (random, groundColor, shapeColor) => `${drawWater(random, groundColor)}
    <g transform="translate(${random.getInteger(440, 840)} 640)">
      <path d="M-58 0l22-330h72L58 0z" fill="#FFF8EC"/>
      <path d="M-52-80l4-66h96l4 66zM-43-212l4-62h78l4 62z" fill="#D9574A"/>
      <rect x="-28" y="-386" width="56" height="56" fill="#FFD98A"/>
      <path d="M-46-386L0-432l46 46zM-380 120Q-220-20 0-8T400 120z" fill="${shapeColor}"/>
    </g>`,
  forest: (random, groundColor, shapeColor) => `
    <path d="M0 700L${random.getInteger(330, 520)} 330L700 590L${random.getInteger(860, 980)} 420L1280 700V960H0z" fill="${groundColor}"/>
    ${repeatShape(
      13,
      (index) =>
        `<path transform="translate(${index * 106} ${random.getInteger(560, 720)})" fill="${shapeColor}" d="M0 0l58 120h-28l56 120h-34l60 170h-224l60-170h-34l56-120h-28z"/>`,
    )}`,
  city: (random, groundColor, shapeColor) =>
    repeatShape(10, (index) => {
      const top = random.getInteger(400, 680);
      const windows = repeatShape(
        18,
        (cell) =>
          `<rect x="${index * 128 + 22 + (cell % 3) * 32}" y="${top + 30 + Math.floor(cell / 3) * 52}" width="16" height="24" fill="#FFD98A" opacity="${random.getElement([0.1, 0.9])}"/>`,
      );
      return `<rect x="${index * 128}" y="${top}" width="128" height="600" fill="${index % 2 ? shapeColor : groundColor}"/>${windows}`;
    }),
} satisfies Record<string, DrawForeground>;

export function drawTravelScene(subject: keyof typeof foregrounds, seed: number): string {
  const random = createRandom(seed);
  const [skyColor, horizonColor, groundColor, shapeColor] = random.getElement(PALETTES);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960">
    <linearGradient id="sky" x2="0" y2="0.62"><stop stop-color="${skyColor}"/><stop offset="1" stop-color="${horizonColor}"/></linearGradient>
    <rect width="1280" height="960" fill="url(#sky)"/>
    <circle cx="${random.getElement([320, 960])}" cy="${random.getInteger(220, 380)}" r="68" fill="#FFF6DF"/>
    ${foregrounds[subject](random, groundColor, shapeColor)}</svg>`;
}
