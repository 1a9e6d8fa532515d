// Redraws the picture in Android's widget picker. Usage: npx tsx dev/scripts/drawWidgetPreview.ts
import path from 'node:path';

import sharp from 'sharp';

import { colors } from '@/constants/colors';
import { dayCountGradients } from '@/constants/dayCount';

import { repositoryRoot } from './environment';

const [startColor, endColor] = dayCountGradients.regular;

const backgroundSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480">
  <linearGradient id="fill" x2="1" y2="1">
    <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
  </linearGradient>
  <rect width="480" height="480" rx="66" fill="url(#fill)"/>
  <circle cx="96" cy="96" r="54" fill="${colors.accent}"/>
  <circle cx="180" cy="96" r="54" fill="${colors.partner}"/>
</svg>`;

function createTextLayer(text: string, weight: string, size: number, color: string) {
  return {
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `Inter ${weight.slice(3)} ${size}px`,
      fontfile: path.join(repositoryRoot, `assets/fonts/Inter_${weight}.ttf`),
      rgba: true,
    },
  };
}

void sharp(Buffer.from(backgroundSvg))
  .composite([
    {
      input: createTextLayer('D+100', '200ExtraLight', 124, colors.textPrimary),
      left: 44,
      top: 276,
    },
    {
      input: createTextLayer('Since Jan 1, 2026', '400Regular', 36, colors.textSecondary),
      left: 44,
      top: 398,
    },
  ])
  .toFile(path.join(repositoryRoot, 'assets/widget-preview.png'));
