// Redraws the images in assets/ from the palette. Usage: npx tsx dev/scripts/drawAppIcons.ts
import path from 'node:path';

import sharp from 'sharp';

import { colors } from '@/constants/colors';

import { repositoryRoot } from './environment';

function drawMark(radius: number, [leftColor, rightColor]: [string, string]): string {
  const offset = radius * 0.62;
  return `<circle cx="${512 - offset}" cy="512" r="${radius}" fill="${leftColor}"/>
    <circle cx="${512 + offset}" cy="512" r="${radius}" fill="${rightColor}" fill-opacity="0.8"/>`;
}

function renderSvg(content: string) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`,
    ),
  );
}

const getAssetPath = (name: string) => path.join(repositoryRoot, 'assets', name);
const partnerColors: [string, string] = [colors.accent, colors.partner];

void Promise.all([
  renderSvg(drawMark(230, partnerColors))
    .flatten({ background: colors.background })
    .toFile(getAssetPath('icon.png')),
  renderSvg(drawMark(170, partnerColors)).toFile(getAssetPath('mark.png')),
  renderSvg(drawMark(290, ['white', 'white']))
    .resize(96)
    .toFile(getAssetPath('notification-icon.png')),
]);
