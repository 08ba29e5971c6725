/** Markup that is safe to insert as it is. Only `safeHtml` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly Html[] | null | false;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function formatValue(value: HtmlValue | undefined): string {
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? '');
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  return 'markup' in value ? value.markup : value.map((item) => item.markup).join('');
}

/** A template tag that escapes each interpolated string, so that a user's text stays text. */
export function safeHtml(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: parts.reduce((markup, part, index) => markup + formatValue(values[index - 1]) + part) };
}

/** Few enough to pass as the arguments of one call. */
const CHUNK_BYTES = 8192;

export function createPngDataUri(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return `data:image/png;base64,${btoa(binaryText)}`;
}
