/** Text that is already markup. Whatever else goes into a page is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Content = Markup | string | number | null | undefined | false | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === null || content === undefined || content === false) return '';
  return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

export const markup = (parts: TemplateStringsArray, ...values: Content[]): Markup =>
  new Markup(parts.map((part, index) => part + render(values[index])).join(''));

/** One below the other, each running its own way, so a Latin name leaves an Arabic page in order. */
export const lines = (...facts: Content[]): Markup[] =>
  facts.filter(Boolean).map((it) => markup`<div><bdi>${it}</bdi></div>`);

export const tableRow = (...cells: Content[]): Markup =>
  markup`<tr>${cells.map((it) => markup`<td>${it}</td>`)}</tr>`;

export type Column = [heading: string, percent: number];

export const table = (columns: Column[], rows: Markup[]): Markup =>
  markup`<table><thead><tr>${columns.map(
    ([heading, percent]) => markup`<th style="width:${percent}%">${heading}</th>`,
  )}</tr></thead><tbody>${rows}</tbody></table>`;
