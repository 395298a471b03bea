import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { speciesLabels } from '@/core/animals/species';
import type { Day } from '@/core/days';
import { Markup, markup, type Content } from '@/core/paper/html';
import type { Paper } from '@/device/printer/port';
import { formatDay, joinFacts } from '@/i18n/format';
import { activeLanguage, isRtl } from '@/i18n/language';
import type { BookScope } from '@/store/paper';

const style = new Markup(`
  body { margin: 0; color: #111; font: 9.5pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere }
  header { display: flex; gap: 12pt; align-items: center; margin-bottom: 10pt;
    padding-bottom: 8pt; border-bottom: 2pt solid #2b6436 }
  header img { width: 90pt; height: 90pt; object-fit: cover; border-radius: 8pt }
  header > div { flex: 1 }
  h1 { margin: 0; font-size: 20pt }
  h2 { margin: 14pt 0 5pt; font-size: 12pt; break-after: avoid }
  p { margin: 2pt 0; white-space: pre-line }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th, td { padding: 3pt 5pt; border: 0.5pt solid #888; text-align: start; vertical-align: top }
  td { white-space: pre-line }
  th { background: #e1eedd; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  .whole { display: inline-block }
  tr { break-inside: avoid }
  .pedigree td { vertical-align: middle }
  .warning { margin: 6pt 0; padding: 5pt 8pt; border: 1.5pt solid #a5321f; font-weight: bold }
  .small { color: #444; font-size: 8.5pt }`);

interface PageParts {
  title: string;
  subtitle: Content;
  landscape: boolean;
  today: Day;
  photoUri?: string | null;
  body: Content;
}

export function page({ title, subtitle, landscape, today, photoUri, body }: PageParts): Paper {
  const day = formatDay(today);
  const { source } = markup`<!doctype html>
<html lang="${activeLanguage()}" dir="${isRtl() ? 'rtl' : 'ltr'}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title>
<style>@page { size: ${landscape ? 'landscape' : 'portrait'}; margin: 12mm;
  @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 8pt system-ui, sans-serif } }
${style}</style></head>
<body><header>${photoUri && markup`<img alt="" src="${photoUri}">`}
<div><h1><bdi>${title}</bdi></h1><p>${subtitle}</p></div>
<p class="small">${t`Printed ${day}`}</p></header>${body}</body></html>`;
  return { title, html: source, landscape };
}

export function scopeText(scope: BookScope): string {
  const [from, to] = [formatDay(scope.from), formatDay(scope.to)];
  return joinFacts(t`From ${from} to ${to}`, scope.species && i18n._(speciesLabels[scope.species]));
}

export const nothingRecorded = () => markup`<p>${t`Nothing is recorded.`}</p>`;

/** A fact after its name, or nothing. The value keeps its own direction. */
export const fact = (label: string, value: string | null): Content =>
  value && markup`<span class="small">${label}:</span> <bdi class="whole">${value}</bdi>`;

export const birthText = (birthDate: string | null): string | null =>
  birthDate?.includes('-') ? formatDay(birthDate) : birthDate;
