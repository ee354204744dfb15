import { spacing } from '../../theme/tokens';

const MAX_FONT_SCALE = 1.5;
/** The height that a card's essential text needs at font scale 1. */
const MIN_CONTENT_HEIGHT = 215;
const MIN_REGULAR_HEIGHT = 290;
const MIN_REGULAR_WIDTH = 340;

const IDENTITY_TEXT_HEIGHT = 74;
/** Borders, padding, gaps and the footer. */
const BULK_FIXED_HEIGHT = 88;
const CHIP_ROW_HEIGHT = 36;
const MIN_HERO_HEIGHT_WITH_CHIPS = 38;
const MIN_HERO_HEIGHT_WITH_PREVIEWS = 104;
const SPRITE_HEIGHT_WITH_MARGIN = 12.5;
const MAX_SPRITE_SCALE = 10;

export const PREVIEW_ROW_HEIGHT = 33;

export interface CardLayout {
  width: number;
  height: number;
  padding: number;
  /** The system font scale, limited to what fits into `height`. */
  fontScale: number;
  isShort: boolean;
  isNarrow: boolean;
}

const clamp = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(max, value));

export const calculateCardLayout = (
  width: number,
  height: number,
  systemFontScale: number,
): CardLayout => {
  const fontScale = clamp(
    Math.min(systemFontScale, height / MIN_CONTENT_HEIGHT),
    1,
    MAX_FONT_SCALE,
  );
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;
  return {
    width,
    height,
    padding: isShort ? spacing.md : spacing.lg,
    fontScale,
    isShort,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
  };
};

/**
 * A BULK card that lacks height drops subject rows, then shrinks its sprite,
 * then drops its chips.
 */
export const fitBulkContent = (
  { height, fontScale, isNarrow }: CardLayout,
  availablePreviewCount: number,
): { previewCount: number; spriteScale: number; hasChips: boolean } => {
  const rowHeight = PREVIEW_ROW_HEIGHT * fontScale;
  const freeHeight =
    height - BULK_FIXED_HEIGHT - IDENTITY_TEXT_HEIGHT * fontScale;
  const previewCount = clamp(
    Math.floor(
      (freeHeight - MIN_HERO_HEIGHT_WITH_PREVIEWS * fontScale) / rowHeight,
    ),
    0,
    availablePreviewCount,
  );
  const hasChips = freeHeight >= MIN_HERO_HEIGHT_WITH_CHIPS;
  const heroHeight =
    freeHeight - previewCount * rowHeight + (hasChips ? 0 : CHIP_ROW_HEIGHT);
  const spriteScale = clamp(
    Math.floor(heroHeight / SPRITE_HEIGHT_WITH_MARGIN),
    2,
    isNarrow ? MAX_SPRITE_SCALE - 2 : MAX_SPRITE_SCALE,
  );
  return { previewCount, spriteScale, hasChips };
};
