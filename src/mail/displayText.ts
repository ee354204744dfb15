import { decodeHTMLStrict } from 'entities/decode';
import { decodeWords } from 'postal-mime';

/** Control characters other than whitespace. */
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\x00-\x08\x0e-\x1f\x7f-\x9f]/g;

const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Mailers pad their preview text with these. */
const INVISIBLE_CHARACTERS = /[\u034f\u00ad\u180e\u200b\u2060\u2800\ufeff]/g;

/**
 * A single joiner inside a word shapes emoji and Persian text. Anywhere else it
 * is padding.
 */
const STRAY_JOINERS =
  /[\u200c\u200d]{2,}|(?<!\S)[\u200c\u200d]|[\u200c\u200d](?!\S)/g;

/** Returns one line that can neither hide nor reorder the text around it. */
export const cleanDisplayText = (text: string): string =>
  text
    .replace(CONTROL_CHARACTERS, '')
    .replace(BIDI_CONTROLS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(STRAY_JOINERS, '')
    .replace(/\s+/g, ' ')
    .trim();

export const decodeHeaderText = (headerValue: string): string =>
  cleanDisplayText(decodeWords(headerValue));

export const cleanSnippet = (snippet: string): string =>
  cleanDisplayText(decodeHTMLStrict(snippet));
