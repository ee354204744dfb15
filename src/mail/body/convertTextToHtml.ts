import { escapeUTF8 } from 'entities/escape';

/** Punctuation at the end of a URL belongs to the sentence. */
const WEB_URL = /(https?:\/\/[^\s<>"]*[^\s<>"'.,;:!?)\]])/i;

/** Keeps the line breaks of a plain-text body and turns its URLs into links. */
export const convertTextToHtml = (text: string): string => {
  const segments = text.trim().split(WEB_URL).map(escapeUTF8);
  // `split` puts the captured URLs at the odd indexes.
  const html = segments
    .map((segment, index) =>
      index % 2 === 1 ? `<a href="${segment}">${segment}</a>` : segment,
    )
    .join('');
  return `<p style="white-space:pre-wrap;unicode-bidi:plaintext">${html}</p>`;
};
