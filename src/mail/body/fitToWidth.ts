// Most mail is laid out for about 600 pixels. Scripts are off, so nothing can
// be measured: these rules turn fixed widths into upper bounds instead.

/** Narrower elements, such as icons and spacers, keep their size. */
const MIN_FLUID_WIDTH_PX = 100;

/** Cells already shrink with their table, and links are sized as buttons. */
const FIXED_WIDTH_TAGS = new Set(['a', 'col', 'td', 'th']);

/** The lookahead excludes media query conditions. */
const WIDTH_DECLARATION = /(width\s*:\s*)([\d.]+)(px|pt)(?=\s*(?:[!;}]|$))/gi;

/** Starts anew after `&`, so that no character reference is split. */
const UNBROKEN_TEXT = /[!-%'-~]{24}/g;

export const FIT_TO_WIDTH_CSS = `
  body { overflow-wrap: break-word; -webkit-text-size-adjust: 100%; }
  div { box-sizing: border-box; }
  img { max-width: 100%; object-fit: contain; }
  pre { white-space: pre-wrap; }
  table { table-layout: auto !important; }
  td, th { min-width: 0 !important; }
`;

export const fitCssWidths = (css: string): string =>
  css.replace(WIDTH_DECLARATION, (declaration, property, length, unit) =>
    Number(length) < MIN_FLUID_WIDTH_PX
      ? declaration
      : `${property}min(${length}${unit},100%)`,
  );

/** Returns NaN for a percentage or an absent attribute. */
const parsePixels = (length: string | undefined): number =>
  Number(length?.replace(/px$/i, '') || NaN);

const convertSizeAttributes = (
  tagName: string,
  attributes: ReadonlyMap<string, string>,
): string => {
  const width = parsePixels(attributes.get('width'));
  const height = parsePixels(attributes.get('height'));
  const fluidWidth = `width:min(${width}px,100%);`;
  if (tagName === 'table' && width >= MIN_FLUID_WIDTH_PX) {
    return fluidWidth;
  }
  if (tagName === 'img' && width >= MIN_FLUID_WIDTH_PX) {
    const aspectRatio = height > 0 ? `${width}/${height}` : 'auto';
    return `${fluidWidth}max-width:${width}px;height:auto;aspect-ratio:${aspectRatio};`;
  }
  return tagName === 'img' && width > 0 ? 'max-width:none;' : '';
};

/** Returns the inline style with which an element fits the viewport. */
export const buildFittedStyle = (
  tagName: string,
  attributes: ReadonlyMap<string, string>,
): string => {
  const style = attributes.get('style') ?? '';
  return FIXED_WIDTH_TAGS.has(tagName)
    ? style
    : convertSizeAttributes(tagName, attributes) + fitCssWidths(style);
};

/** Lets a long URL wrap inside a table, where `overflow-wrap` does not. */
export const insertWordBreaks = (escapedText: string): string =>
  escapedText.replace(UNBROKEN_TEXT, '$&<wbr>');
