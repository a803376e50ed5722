import { characterEntitiesHtml4 } from 'character-entities-html4';

const BLOCK =
  /^(?:p|div|br|hr|li|[uod]l|d[td]|h[1-6]|table|t[rdh]|caption|title|header|footer|nav|section|blockquote|pre)$/;
const TAG = /<(\/?)([a-z][a-z\d:]*)((?:\s[^<>]*)?\/?)>(\s*)/gi;
const UNSEEN = /<(style|script)\b[^<>]*>[^<]*<\/\1>|<![^<>]*>/gi;
const ENTITY = /&(?:#(\d{1,7})|#x([\da-f]{1,6})|(\w{2,8}));/gi;
const NAMED = new Map(Object.entries({ ...characterEntitiesHtml4, apos: "'" }));
const MARKDOWN_LINK = /\[([^[\]\n]{1,200})\]\(https?:[^()\s]{1,500}\)/g;

/** Puts lines, tabs and markers where a browser would show them. */
function withoutTags(html: string): string {
  const closed = new Set(html.toLowerCase().match(/<\/[a-z\d:]+/g));
  let inCell = false;
  let lineStart = 0;
  return html.replace(TAG, (tag, closing: string, written: string, rest: string, gap: string, at: number) => {
    const name = written.toLowerCase();
    // A tag is closed or has attributes. In "the <ough> sound", the brackets are text.
    if (!BLOCK.test(name)) return closed.has(`</${name}`) || /[=/]/.test(rest) ? gap : tag;
    if (name === 'td' || name === 'th') {
      inCell = !closing;
      return closing ? '\t' : '';
    }
    if (inCell && name !== 'tr') return ' ';
    const lineEnd = at === lineStart && name !== 'br' ? '' : '\n';
    lineStart = at + tag.length;
    if (closing) return lineEnd;
    return lineEnd + (name === 'li' ? '• ' : /^h\d/.test(name) ? '# ' : '');
  });
}

function decoded(entity: string, decimal?: string, hex?: string, name?: string): string {
  if (name) return NAMED.get(name) ?? entity;
  const code = hex ? parseInt(hex, 16) : Number(decimal);
  return code <= 0x10ffff ? String.fromCodePoint(code) : entity;
}

/** The text that HTML and Markdown links stand for. */
export function withoutMarkup(text: string): string {
  return withoutTags(text.replace(UNSEEN, '')).replace(ENTITY, decoded).replace(MARKDOWN_LINK, '$1');
}
