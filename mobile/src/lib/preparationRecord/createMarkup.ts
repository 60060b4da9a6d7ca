/** HTML that is safe to insert as it is. */
export interface Markup {
  html: string;
}

type Content = Markup | string | number | false | null | undefined | Content[];

function renderContent(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.html;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except nested `Markup`. */
export function createMarkup(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return { html: strings.map((text, index) => text + renderContent(values[index])).join('') };
}
