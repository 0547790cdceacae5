import { createHash } from 'node:crypto';
import { escapeHtml } from '@preflight/core/export';
import type { FastifyReply } from 'fastify';
import type { App } from './app';

export interface Markup {
  html: string;
}
type Part = Markup | Markup[] | string | false | null | undefined;

const htmlOf = (part: Part): string =>
  typeof part === 'string'
    ? escapeHtml(part)
    : [part || []]
        .flat()
        .map(({ html }) => html)
        .join('');

/** A template in which every string that is put in stays text. */
export const markup = (pieces: TemplateStringsArray, ...parts: Part[]): Markup => ({
  html: String.raw({ raw: pieces }, ...parts.map(htmlOf)),
});

export const htmlDocument = (title: string, style: Markup, body: Markup): string =>
  markup`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${style}</style>
${body}
</html>`.html;

/** The app's colors and shapes, as LOOK.md gives them. */
const STYLE = markup`
:root { color-scheme: light dark; --title: #303193; --accent: #2B55CF; --quiet: #434752;
  --ground: #EEF4FB; --panel: #FFF; --warning: #704A00; --tint: #FFF1CC }
@media (prefers-color-scheme: dark) {
  :root { --title: #FFF; --accent: #9DB4F5; --quiet: #B2B6C2;
    --ground: #101113; --panel: #191B22; --warning: #FFD166; --tint: #382B08 } }
* { box-sizing: border-box; margin: 0; font: inherit; overflow-wrap: anywhere }
body { max-width: 30rem; margin: auto; padding: 1rem; background: var(--ground);
  font: 1rem/1.4 Roboto, system-ui, sans-serif }
header { padding: 1rem 0; color: var(--title); font-size: 1.75rem; font-weight: 700; text-align: center }
main, form, label { display: grid; gap: 1rem }
main { padding: 1.25rem; border-radius: 8px; background: var(--panel); box-shadow: 0 2px 8px #8E8E9333 }
h1 { color: var(--title); font-size: 1.375rem; font-weight: 700 }
h2, label { gap: .25rem; font-weight: 500 }
small { display: block; color: var(--quiet); font-size: .875rem }
code, input { padding: .75rem; border-radius: 6px; background: var(--ground) }
code { font: 700 1.375rem ui-monospace, monospace; text-align: center; user-select: all }
input { width: 100%; border: 1px solid var(--quiet) }
a, button { min-height: 44px; padding: .6rem 1rem; border: 2px solid var(--title); border-radius: 25px;
  background: none; color: var(--title); font-weight: 500; text-align: center; text-decoration: none }
a:active, button:active { opacity: .6 }
.filled { background: var(--title); color: var(--panel) }
.link { border: 0; color: var(--accent); text-decoration: underline }
[role=alert] { padding: .75rem 1rem; border-radius: 8px; background: var(--tint); color: var(--warning) }`;

const SCRIPT = markup`document.querySelector('#copy')?.addEventListener('click', async ({ target }) => {
  const code = document.querySelector('code');
  getSelection().selectAllChildren(code);
  await navigator.clipboard.writeText(code.textContent);
  target.textContent = 'Copied';
})`;

/** An address may hold a code, so no page is stored, indexed or named to another site. */
export const PRIVATE = {
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow',
  'referrer-policy': 'no-referrer',
  'content-security-policy': `default-src 'none'; img-src data:; style-src 'unsafe-inline'; frame-ancestors 'none'; script-src 'sha256-${createHash('sha256').update(SCRIPT.html).digest('base64')}'`,
};

export const warning = (text: string) => markup`<p role="alert">${text}</p>`;

export function sendPage(reply: FastifyReply, title: string, content: Markup) {
  const body = markup`<header>Preflight</header>
    <main><h1>${title}</h1>${content}</main>
    <script>${SCRIPT}</script>`;
  return reply
    .headers(PRIVATE)
    .type('text/html; charset=utf-8')
    .send(htmlDocument(title, STYLE, body));
}

/** Lets the routes of this scope take a page's form. */
export const acceptForms = (scope: App) =>
  scope.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request: unknown, body: string) => Object.fromEntries(new URLSearchParams(body))
  );
