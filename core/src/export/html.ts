import { DISCLAIMER, verdictText, type GoNoGo } from '../verdict';
import { paragraph, ROW_STYLES, rowsOf, TEXT_WIDTH, type PageRow } from './pageRows';
import type { BriefingDocument } from './types';

/** CSS colours. All are for text and rules, since a phone may print no backgrounds. */
type PrintInks = Record<'title' | 'text' | 'secondary' | 'rule' | GoNoGo, string>;

/** U.S. Letter at 96 pixels an inch, a little short so that rounding never spills a page. */
const PAGE = { width: 816, height: 1030, top: 52, bottom: 22 };
const FOOTER_GAP = 16;

export const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const heightOf = (rows: PageRow[]) =>
  rows.reduce((sum, { style, above }) => sum + above + ROW_STYLES[style].height, 0);

function paginate(rows: PageRow[], room: number): PageRow[][] {
  const pages: PageRow[][] = [[]];
  let used = 0;
  let held: PageRow[] = [];
  rows.forEach((row, index) => {
    held.push(row);
    const needed = heightOf(held);
    if (rows[index + 1]?.continues) return;
    if (row.keepWithNext && needed < room / 3 && index < rows.length - 1) return;
    if (used + needed > room) {
      const { headings = [] } = held[0]!;
      pages.push([...headings]);
      used = heightOf(headings);
    }
    pages[pages.length - 1]!.push(...held);
    used += needed;
    held = [];
  });
  return pages;
}

function rowHtml({ style, cells, above }: PageRow): string {
  const spans = cells.map(
    ({ text, width, level }) =>
      `<span${level ? ` class="${level}"` : ''}${width ? ` style="width:${width}px"` : ''}>${escapeHtml(text)}</span>`
  );
  return `<p class="${style}" style="margin-top:${above}px">${spans.join('')}</p>\n`;
}

function styleSheet(inks: PrintInks): string {
  const faces = Object.entries(ROW_STYLES).map(
    ([name, face]) =>
      `.${name}{height:${face.height}px;line-height:${face.height}px;font-size:${face.size}px;` +
      `font-weight:${'bold' in face ? 700 : 400}}`
  );
  const levels = (['GO', 'CAUTION', 'NO_GO', 'INCOMPLETE'] as const).map(
    (level) => `.${level}{color:${inks[level]};font-weight:700}`
  );
  const side = (PAGE.width - TEXT_WIDTH) / 2;
  return `@page{size:letter;margin:0}
*{box-sizing:border-box;margin:0}
body{width:${PAGE.width}px;color:${inks.text};font-family:Helvetica,Arial,Roboto,sans-serif;-webkit-text-size-adjust:none}
section{position:relative;height:${PAGE.height}px;padding:${PAGE.top}px ${side}px 0}
section+section{page-break-before:always}
footer{position:absolute;bottom:${PAGE.bottom}px;width:${TEXT_WIDTH}px;border-top:1px solid ${inks.rule}}
p{display:flex;white-space:pre}
span{flex:none}
${[...faces, ...levels].join('\n')}
.title,.section{color:${inks.title}}
.section{border-bottom:1px solid ${inks.rule}}
.raw{font-family:Menlo,monospace}
.raw,.small{color:${inks.secondary}}`;
}

/**
 * The briefing as pages to print. They are broken here, each with its own footer, because the
 * web view of an iPhone repeats neither fixed elements nor table footers.
 */
export function briefingHtml(document: BriefingDocument, inks: PrintInks): string {
  const { title, timing, demoNotice } = document;
  const footerOf = (page: number, pages: number) => [
    ...(demoNotice ? paragraph('warning', demoNotice, 'NO_GO') : []),
    ...paragraph(
      'small',
      `Page ${page} of ${pages} · ${title} · ${verdictText(document)} · ${timing}`
    ),
    ...paragraph('small', DISCLAIMER),
  ];
  const room = PAGE.height - PAGE.top - PAGE.bottom - FOOTER_GAP - heightOf(footerOf(9999, 9999));
  const banner = demoNotice ? paragraph('summary', demoNotice, 'NO_GO') : [];
  const pages = paginate([...banner, ...rowsOf(document)], room).map(
    (rows, index, all) =>
      `<section>${rows.map(rowHtml).join('')}<footer>${footerOf(index + 1, all.length)
        .map(rowHtml)
        .join('')}</footer></section>`
  );
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${PAGE.width}">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(`Preflight briefing: ${title}`)}</title>
<style>${styleSheet(inks)}</style></head>
<body>${pages.join('')}</body></html>`;
}
