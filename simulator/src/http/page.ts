import escapeHtml from 'escape-html';
import type { Reply } from './loopback';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { margin: 0; color: light-dark(#1a1b2e, #e2e8f0); background: light-dark(#fff, #0a0b14); }
  header { padding: 12px 24px; text-align: center; font-weight: 600; color: #422006; background: #fde68a; }
  main { max-width: 26rem; margin: 0 auto; padding: 16px 24px; overflow-wrap: anywhere; }
  h1 { font-size: 1.6rem; line-height: 1.25; }
  ul { padding-left: 1.25rem; }
  li { margin: 6px 0; }
  form { display: grid; gap: 12px; margin-top: 24px; }
  button { min-height: 48px; border: 1px solid #6b7280; border-radius: 8px; font: inherit; }
  button { font-weight: 600; color: inherit; background: none; cursor: pointer; }
  button:first-of-type { color: #fff; background: #4f46e5; border-color: #4f46e5; }
  button:active { opacity: 0.8; }`;

export interface Page {
  /** The company that the page stands in for. */
  imitates: string;
  title: string;
  text: string;
  items?: string[];
  /** A form that posts to the page's own address, with the pressed button's key as `decision`. */
  buttons?: Record<string, string>;
}

export function pageReply(page: Page, status = 200): Reply {
  const items = page.items?.map((item) => `<li>${escapeHtml(item)}</li>`).join('');
  const buttons = Object.entries(page.buttons ?? {})
    .map(([key, label]) => `<button name="decision" value="${escapeHtml(key)}">${escapeHtml(label)}</button>`)
    .join('');
  const body = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(page.title)}</title>
<style>${STYLE}</style>
<header>Simulated page. This is not ${escapeHtml(page.imitates)}.</header>
<main>
<h1>${escapeHtml(page.title)}</h1>
<p>${escapeHtml(page.text)}</p>
${items ? `<ul>${items}</ul>` : ''}
${buttons ? `<form method="post">${buttons}</form>` : ''}
</main>
</html>`;
  return { status, body, headers: { 'content-type': 'text/html; charset=utf-8' } };
}
