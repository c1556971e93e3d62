import type { FastifyReply } from "fastify";
import { html, type Html } from "./html";

const STYLE: Html = {
  markup: `<style>
:root { color-scheme: dark light; --page: #0a0a0f; --card: #141419; --inset: #1c1c24; --ink: #f5f5f7; --muted: #8e8e93;
  --accent: #ff6b2c; --accent-ink: #ff6b2c; --danger: #ff453a; --outline: #68686d; --line: #f5f5f712 }
@media (prefers-color-scheme: light) {
  :root { --page: #fafafa; --card: #fff; --inset: #f4f4f5; --ink: #18181b; --muted: #6f6f78;
    --accent: #e85d20; --accent-ink: #bd4c1a; --danger: #d82525; --outline: #8c8c8d; --line: #18181b12 }
}
* { box-sizing: border-box; margin: 0; min-width: 0 }
html { background: var(--page) radial-gradient(var(--line) 1px, transparent 1px) 0 0 / 16px 16px }
body { max-width: 480px; margin: 0 auto; padding: 32px 20px; color: var(--ink); font: 1.0625rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
header { margin-bottom: 20px; font-size: 1.375rem; font-weight: 800 }
header span, a { color: var(--accent-ink) }
main { padding: 20px; border: 1px solid var(--line); border-radius: 16px; background: var(--card) }
main, form { display: grid; gap: 16px }
h1 { font-size: min(1.75rem, 12vw); line-height: 1.2; font-weight: 800; letter-spacing: -0.5px }
ul, ol { display: grid; gap: 8px; padding-left: 20px }
label { display: grid; gap: 8px; font-size: 0.9375rem; font-weight: 600 }
input, button, .button { width: 100%; min-height: 52px; padding: 14px; border: 1px solid transparent; border-radius: 12px; font: inherit; font-size: 1.0625rem }
input { border-color: var(--outline); background: var(--inset); color: inherit }
input[aria-invalid="true"] { border-color: var(--danger) }
button, .button { background: var(--accent); color: #0a0a0f; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
button:active, .button:active { opacity: 0.7 }
.secondary { border-color: var(--line); background: var(--inset); color: var(--ink) }
.danger { background: var(--danger); color: var(--page) }
.muted { color: var(--muted); font-size: 0.9375rem }
.error { color: var(--danger); font-size: 0.9375rem }
.code { padding: 16px; border-radius: 12px; background: var(--inset); font-size: 2rem; font-weight: 800; letter-spacing: 2px; text-align: center; user-select: all }
</style>`,
};

/** Answers with a web page in Samebar's look, headed by `title`. */
export function sendPage(reply: FastifyReply, title: string, content: Html): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Samebar</title>
        <link rel="icon" href="data:," />
        ${STYLE}
      </head>
      <body>
        <header><span>Same</span>bar</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type("text/html; charset=utf-8").send(page.markup);
}
