import escapeHtml from "escape-html";

/** Wraps `bodyHtml`, whose text the caller has escaped, in the look of every Samebar e-mail. */
export function mailLayout(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(title)}</title></head>
<body style="margin:0;padding:20px;background:#0A0A0F;color:#F5F5F7;font:17px/1.4 Inter,Helvetica,Arial,sans-serif">
<div style="max-width:480px;margin:0 auto">
<p style="font-size:22px;font-weight:800"><span style="color:#FF6B2C">Same</span>bar</p>
<div style="padding:20px;border-radius:16px;background:#141419">${bodyHtml}</div>
</div></body></html>`;
}
