/** Draws the app icons, notification icon and splash logo from the mascot sprite. */
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import sprites from '../src/assets/sprites.json';
import { colors } from '../src/theme/tokens';

/** Maps a sprite character to its colour. Other characters are transparent. */
type Palette = Partial<Record<string, string>>;

interface Artwork {
  /** The image's edge at scale 1. */
  size: number;
  /** A sprite cell's edge at scale 1. */
  cellSize: number;
  palette: Palette;
  /** An SVG element behind the mascot. */
  background?: string;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Sweepcade/Images.xcassets';
const SCALE_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [1, 2, 3];

const { palette, headgearByLevel, body } = sprites.mascot;
const MASCOT_ROWS = [...headgearByLevel[1], ...body].filter(row =>
  /[^.]/.test(row),
);
const COLUMN_COUNT = Math.max(...MASCOT_ROWS.map(row => row.length));

/** For images of which the system uses only the alpha or the luminance. */
const SILHOUETTE: Palette = {
  G: '#FFF',
  P: '#FFF',
  W: '#FFF',
  S: '#FFFB',
  R: '#FFF7',
};

const SQUARE = '<rect width="100%" height="100%" fill="url(#gradient)"/>';
const CIRCLE = '<circle cx="50%" cy="50%" r="48%" fill="url(#gradient)"/>';
const BLACK_SQUARE = '<rect width="100%" height="100%"/>';

// The mascot fits the system's masks: a circle of 66 dp for an adaptive icon,
// and one of 192 dp for the splash logo.
const ANDROID_IMAGES: [type: string, name: string, artwork: Artwork][] = [
  [
    'mipmap',
    'ic_launcher',
    { size: 48, cellSize: 1.75, palette, background: CIRCLE },
  ],
  [
    'mipmap',
    'ic_launcher_background',
    { size: 108, cellSize: 0, palette: {}, background: SQUARE },
  ],
  ['mipmap', 'ic_launcher_foreground', { size: 108, cellSize: 2.75, palette }],
  [
    'mipmap',
    'ic_launcher_monochrome',
    { size: 108, cellSize: 2.75, palette: SILHOUETTE },
  ],
  [
    'drawable',
    'ic_notification',
    { size: 24, cellSize: 1, palette: SILHOUETTE },
  ],
  ['drawable', 'splash_logo', { size: 288, cellSize: 6, palette }],
];

const IOS_ICONS: Record<string, Artwork> = {
  icon: { size: 1024, cellSize: 42, palette, background: SQUARE },
  'icon-dark': { size: 1024, cellSize: 42, palette },
  'icon-tinted': {
    size: 1024,
    cellSize: 42,
    palette: SILHOUETTE,
    background: BLACK_SQUARE,
  },
};

const drawCells = (cellPalette: Palette): string =>
  MASCOT_ROWS.flatMap((row, y) =>
    [...row].map((character, x) => {
      const fill = cellPalette[character] ?? 'none';
      return `<rect x="${x}" y="${y}" width="1" height="1" fill="${fill}"/>`;
    }),
  ).join('');

const drawSvg = (artwork: Artwork, scale: number): string => {
  const size = artwork.size * scale;
  // Whole pixels keep the cells sharp and equal in size.
  const cellSize = Math.floor(artwork.cellSize * scale);
  const left = Math.floor((size - COLUMN_COUNT * cellSize) / 2);
  const top = Math.floor((size - MASCOT_ROWS.length * cellSize) / 2);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <radialGradient id="gradient" r="70%">
      <stop offset="0" stop-color="${colors.border}"/>
      <stop offset="0.7" stop-color="${colors.backgroundGradientEnd}"/>
      <stop offset="1" stop-color="${colors.background}"/>
    </radialGradient>
    ${artwork.background ?? ''}
    <g transform="translate(${left} ${top}) scale(${cellSize})">${drawCells(
    artwork.palette,
  )}</g>
  </svg>`;
};

const writePng = async (
  path: string,
  artwork: Artwork,
  scale: number,
): Promise<void> => {
  const image = sharp(Buffer.from(drawSvg(artwork, scale)));
  // The App Store rejects an icon that has an alpha channel.
  if (artwork.background === SQUARE) {
    image.removeAlpha();
  }
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
};

const generateIcons = async (): Promise<void> => {
  for (const [type, name, artwork] of ANDROID_IMAGES) {
    for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
      await writePng(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        artwork,
        scale,
      );
    }
  }
  for (const [name, artwork] of Object.entries(IOS_ICONS)) {
    await writePng(`${IOS_ASSETS}/AppIcon.appiconset/${name}.png`, artwork, 1);
  }
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`,
      { size: 120, cellSize: 6, palette },
      scale,
    );
  }
};

void generateIcons();
