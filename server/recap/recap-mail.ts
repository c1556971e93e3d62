import { html, type Html } from "../http/html";
import { card, COLORS, mailLayout, paragraph, row, smallPrint } from "../mail/layout";
import type { Mail } from "../mail/mailer";
import type { Figure, Listing, RecapWording } from "./wording";

const WHY = "You get this on Mondays because you switched on the weekly recap.";
const HALF = "width:50%;vertical-align:top";
const RULED = `padding:12px 0;border-top:1px solid ${COLORS.line}`;

function figureCard({ label, value, unit, change, rose }: Figure, size: number): Html {
  const amount = html`${value} <span style="font-size:17px;color:${COLORS.muted}">${unit}</span>`;
  return card(
    paragraph(label, { weight: 600, color: "muted" }),
    paragraph(amount, { size, weight: 800 }),
    paragraph(change, { size: 13, color: rose ? "success" : "muted" }),
  );
}

function listingCard({ title, lines }: Listing): Html {
  const rows = lines.map(({ name, value }, index) => {
    const cell = index === lines.length - 1 ? `${RULED};padding-bottom:0` : RULED;
    return row(
      [paragraph(name), cell],
      [
        paragraph(value, { weight: 700, color: "accent" }),
        `${cell};padding-left:12px;text-align:right;white-space:nowrap`,
      ],
    );
  });
  return card(row([paragraph(title, { size: 17, weight: 700 }), "padding-bottom:12px"]), ...rows);
}

const figureLine = ({ label, value, unit, change }: Figure) =>
  `${label}: ${`${value} ${unit}`.trim()}. ${change}.`;

const listingLines = ({ title, lines }: Listing) =>
  [title, ...lines.map(({ name, value }) => `- ${name}: ${value}`)].join("\n");

interface Reader {
  email: string;
  name: string;
  unsubscribeUrl: string;
}

export function recapMail({ email, name, unsubscribeUrl }: Reader, wording: RecapWording): Mail {
  const { summary, dates, volume, sessions, records, listings } = wording;
  const title = `Your week, ${name}`;
  const paragraphs = [
    `${title}\n${dates}`,
    [volume, sessions, records].map(figureLine).join("\n"),
    ...listings.map(listingLines),
    `${WHY}\nUnsubscribe: ${unsubscribeUrl}\n`,
  ];
  return {
    to: email,
    subject: `Your Samebar recap: ${summary}`,
    // One-click unsubscribe, RFC 8058.
    headers: {
      "List-Unsubscribe": `<${unsubscribeUrl}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
    text: paragraphs.join("\n\n"),
    html: mailLayout({
      title,
      preview: figureLine(volume),
      content: [
        paragraph(dates, { color: "muted", gap: 2 }),
        figureCard(volume, 44),
        row(
          [figureCard(sessions, 32), `${HALF};padding-right:8px`],
          [figureCard(records, 32), `${HALF};padding-left:8px`],
        ),
        ...listings.map(listingCard),
        smallPrint(
          html`${WHY} <a href="${unsubscribeUrl}" style="color:${COLORS.ink}">Unsubscribe</a>`,
        ),
      ],
    }),
  };
}
