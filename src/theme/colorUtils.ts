// Every `color` parameter is a #RRGGBB string.

const CHANNEL_OFFSETS = [1, 3, 5];
/** The lowest value that keeps a contrast of 4.5 for low-emphasis text. */
const GREYSCALE_BRIGHTNESS = 0.86;

const parseChannel = (color: string, offset: number): number =>
  parseInt(color.slice(offset, offset + 2), 16);

const formatChannel = (value: number): string =>
  Math.round(value).toString(16).padStart(2, '0');

export const applyOpacity = (color: string, opacity: number): string =>
  color + formatChannel(opacity * 255);

/** Returns `from` at `ratio` 0 and `to` at `ratio` 1. */
export const mixColors = (from: string, to: string, ratio: number): string => {
  const channels = CHANNEL_OFFSETS.map(
    offset =>
      parseChannel(from, offset) * (1 - ratio) +
      parseChannel(to, offset) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
};

/** Returns the Rec. 709 luma of `color`, dimmed. */
export const convertToGreyscale = (color: string): string => {
  const luma =
    0.2126 * parseChannel(color, 1) +
    0.7152 * parseChannel(color, 3) +
    0.0722 * parseChannel(color, 5);
  return `#${formatChannel(luma * GREYSCALE_BRIGHTNESS).repeat(3)}`;
};
