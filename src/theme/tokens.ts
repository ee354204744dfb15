export const colors = {
  background: '#0B0820',
  backgroundGradientEnd: '#1B1048',
  surface: '#181340',
  surfaceElevated: '#241C58',
  border: '#3D3288',
  text: '#F5F2FF',
  textMediumEmphasis: '#C6BEEE',
  textLowEmphasis: '#9E94D4',
  primary: '#AE95FF',
  archive: '#3FE0FF',
  delete: '#FF6690',
  keep: '#5CF2A0',
  unsubscribe: '#FFA24D',
  warning: '#FFA24D',
  points: '#FFD84D',
  titleShadow: '#C2306A',
  onAccent: '#0B0820',
  disabled: '#858585',
  scrim: '#04020FCC',
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { chip: 6, tile: 8, panel: 12, card: 16 } as const;

/** PostScript names, which are also the file names in `assets/fonts`. */
export const fonts = {
  pixel: 'PressStart2P-Regular',
  regular: 'SpaceGrotesk-Regular',
  bold: 'SpaceGrotesk-Bold',
} as const;

export const BORDER_WIDTH = 2;
export const HARD_SHADOW_OFFSET = 4;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;

/** Largest font scale for text in a layout that cannot scroll or grow. */
export const COMPACT_FONT_SCALE = 1.3;
