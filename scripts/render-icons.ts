// Renders the PNG files that app.json names from assets/mark.svg: `npm run icons`.
import { join } from 'node:path';
import sharp from 'sharp';

const ASSETS_DIRECTORY = join(__dirname, '../assets');
const GRAPHITE = '#171A20';
const TRANSPARENT = '#00000000';

// Android takes only the alpha channel of these icons.
const WHITE_STYLESHEET = 'rect, path, circle { fill: #FFFFFF !important }';
const LIGHT_THEME_STYLESHEET = `
  .text { fill: #1A1E25 !important }
  .todo { fill: #06A6C4 !important }
  .idea { fill: #E09B00 !important }
  .schedule { fill: #F43F5E !important }
`;

// Launchers may crop an adaptive icon to a circle with 66/108 of its width.
const ADAPTIVE_SCALE = 0.66;

interface IconVariant {
  fileName: string;
  size: number;
  /** The size of the SVG relative to the image. Above 1, it crops the SVG's margin. */
  scale: number;
  stylesheet?: string;
  backgroundColor?: string;
}

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', size: 1024, scale: 1, backgroundColor: GRAPHITE },
  { fileName: 'adaptive-icon.png', size: 1024, scale: ADAPTIVE_SCALE },
  {
    fileName: 'monochrome-icon.png',
    size: 1024,
    scale: ADAPTIVE_SCALE,
    stylesheet: WHITE_STYLESHEET,
  },
  { fileName: 'notification-icon.png', size: 96, scale: 1.35, stylesheet: WHITE_STYLESHEET },
  { fileName: 'splash-dark.png', size: 1024, scale: 1 },
  { fileName: 'splash-light.png', size: 1024, scale: 1, stylesheet: LIGHT_THEME_STYLESHEET },
];

async function renderVariant(variant: IconVariant): Promise<void> {
  const { fileName, size, scale, stylesheet, backgroundColor } = variant;
  const margin = Math.round((size * (1 - scale)) / 2);
  const image = sharp(join(ASSETS_DIRECTORY, 'mark.svg'), { svg: { stylesheet } }).resize(
    size - 2 * margin,
  );
  if (margin < 0) image.extract({ left: -margin, top: -margin, width: size, height: size });
  else
    image.extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: TRANSPARENT,
    });
  // The App Store refuses an icon that has an alpha channel.
  if (backgroundColor) image.flatten({ background: backgroundColor }).removeAlpha();
  await image.png().toFile(join(ASSETS_DIRECTORY, fileName));
}

Promise.all(VARIANTS.map(renderVariant)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
