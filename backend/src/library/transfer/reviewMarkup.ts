import { Parser } from 'htmlparser2';
import type { ImportedReview } from './importedRow';

const KNOWN_TAGS =
  'a|b|blockquote|br|del|div|em|h[1-6]|hr|i|img|li|ol|p|pre|s|span|spoiler|strike|strong|sub|sup|u|ul';
/** Exports do not escape a reader's own "<", as in "<3" or "<Rayuela>". */
const LITERAL_ANGLE_BRACKET = new RegExp(`<(?!/?(?:${KNOWN_TAGS})(?:\\s*/?>|\\s+[\\w-]+=))`, 'gi');
const BLOCK_TAGS = new Set(['p', 'div', 'li', 'blockquote']);

/** Converts an exported review's HTML to plain text. A `<spoiler>` anywhere flags all of it. */
export function parseReviewMarkup(html: string): ImportedReview {
  let text = '';
  let spoiler = false;
  const parser = new Parser({
    ontext(chunk) {
      text += chunk;
    },
    onopentag(name, attributes) {
      if (name === 'br') text += '\n';
      if (name === 'spoiler' || attributes.class?.includes('spoiler')) spoiler = true;
    },
    onclosetag(name) {
      if (BLOCK_TAGS.has(name)) text += '\n\n';
    },
  });
  parser.end(html.replace(LITERAL_ANGLE_BRACKET, '&lt;'));
  return { body: text.replace(/\n{3,}/g, '\n\n').trim(), spoiler };
}
