import { html, type Html } from "../http/html";

export const COLORS = {
  page: "#0A0A0F",
  card: "#141419",
  inset: "#1C1C24",
  line: "#242429",
  ink: "#F5F5F7",
  muted: "#8E8E93",
  accent: "#FF6B2C",
  success: "#30D158",
};

interface TextStyle {
  size?: number;
  weight?: number;
  color?: keyof typeof COLORS;
  /** The space above, in pixels. */
  gap?: number;
}

const FONT = "Inter,-apple-system,Roboto,Helvetica,Arial,sans-serif";

// Mail clients drop style sheets and know no flexbox, so all of this is tables and inline styles.

export function paragraph(
  content: string | Html,
  { size = 15, weight = 400, color = "ink", gap = 0 }: TextStyle = {},
): Html {
  const style = `margin:${gap}px 0 0;font:${weight} ${size}px/1.35 ${FONT};color:${COLORS[color]};word-break:break-word`;
  return html`<p style="${style}">${content}</p>`;
}

/** Cells side by side, across the full width. */
export function row(...cells: [content: Html | Html[], style: string][]): Html {
  return html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      ${cells.map(([content, style]) => html`<td style="${style}">${content}</td>`)}
    </tr>
  </table>`;
}

export function card(...content: Html[]): Html {
  const surface = `padding:16px;border:1px solid ${COLORS.line};border-radius:16px;background:${COLORS.card}`;
  return row([row([content, surface]), "padding-top:16px"]);
}

export const smallPrint = (content: string | Html) =>
  paragraph(content, { size: 13, color: "muted", gap: 20 });

interface Layout {
  title: string;
  /** What an inbox shows after the subject. */
  preview: string;
  content: Html[];
}

/** The look of every Samebar e-mail. */
export function mailLayout({ title, preview, content }: Layout): string {
  const wordmark = html`<span style="color:${COLORS.accent}">Same</span>bar`;
  const column = html`<div style="max-width:480px;margin:0 auto">
    ${paragraph(wordmark, { size: 20, weight: 800 })}
    <div role="heading" aria-level="1">${paragraph(title, { size: 28, weight: 800, gap: 20 })}</div>
    ${content}
  </div>`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${title}</title>
      </head>
      <body style="margin:0;background:${COLORS.page}">
        <div style="display:none">${preview}</div>
        ${row([column, `padding:28px 20px;background:${COLORS.page}`])}
      </body>
    </html>`.markup;
}
