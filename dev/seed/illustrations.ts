// Demo photos, drawn as 1280 × 960 SVG. Equal seeds give equal pictures.
import { dishDrawings } from './dishes';
import { createRandom } from './random';

const TABLE_COLORS = ['#6F4D3B', '#3E4C44', '#8EA3A8', '#B98A64', '#4A4560', '#A65B4B'];

/** Sky top, horizon, then three ridges from far to near. */
const LANDSCAPE_PALETTES = [
  ['#6E6299', '#F2A384', '#6B4A7E', '#45365F', '#292346'],
  ['#F0B27A', '#FBE3B4', '#CE8A62', '#9C5A4E', '#5E3740'],
  ['#9CC7DE', '#F0D8CC', '#86AEC8', '#5A8DB0', '#36688C'],
  ['#74B6D8', '#E3F1E6', '#79AC9F', '#42857A', '#235753'],
  ['#1F2752', '#5F5F9C', '#3A3B72', '#282A57', '#181A38'],
  ['#E58FA8', '#FCE0C8', '#B9779B', '#7F5585', '#463560'],
];

function wrapSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960">${content}</svg>`;
}

/** Draws the dish or restaurant `name`; without one, `seed` chooses the dish too. */
export function drawMeal(seed: number, name = ''): string {
  const random = createRandom(seed);
  const dish =
    dishDrawings.find(({ pattern }) => pattern.test(name)) ?? random.getElement(dishDrawings);
  return wrapSvg(`
    <rect width="1280" height="960" fill="${random.getElement(TABLE_COLORS)}"/>
    <circle cx="644" cy="508" r="385" fill="#0004"/>
    <circle cx="620" cy="480" r="385" fill="#F7F3EC"/>
    <g transform="translate(620 480) rotate(${random.getInteger(0, 359)})">${dish.draw(random)}</g>
    <path d="M1095 90l38 790M1150 90l18 790" stroke="#D9B380" stroke-width="18" stroke-linecap="round"/>`);
}

export function drawLandscape(seed: number): string {
  const random = createRandom(seed);
  const [skyColor, horizonColor, ...ridgeColors] = random.getElement(LANDSCAPE_PALETTES);
  const ridges = ridgeColors.map((color, index) => {
    const getY = (spread: number) => 500 + index * 140 + random.getInteger(-spread, spread);
    return `<path fill="${color}" d="M0 ${getY(50)}C220 ${getY(150)} 420 ${getY(110)} 640 ${getY(40)}S1060 ${getY(130)} 1280 ${getY(70)}V960H0z"/>`;
  });
  return wrapSvg(`
    <linearGradient id="sky" x2="0" y2="0.65"><stop stop-color="${skyColor}"/><stop offset="1" stop-color="${horizonColor}"/></linearGradient>
    <rect width="1280" height="960" fill="url(#sky)"/>
    <circle cx="${random.getInteger(330, 950)}" cy="${random.getInteger(230, 340)}" r="${random.getInteger(60, 85)}" fill="#FFF6DF"/>
    ${ridges.join('')}`);
}
