import { EMAIL_CODE } from "@samebar/core/auth/contract";
import type { emailCodes } from "../db/tables/auth";
import { card, COLORS, mailLayout, paragraph, row, smallPrint } from "../mail/layout";
import type { Mail } from "../mail/mailer";

export type CodePurpose = typeof emailCodes.$inferSelect.purpose;

const ACTION: Record<CodePurpose, string> = {
  "sign-in": "sign in to Samebar",
  deletion: "delete your Samebar account",
};

const CODE_BOX = `padding:16px 0;border-radius:12px;background:${COLORS.inset};text-align:center;letter-spacing:8px`;

export function codeMail(to: string, purpose: CodePurpose, code: string): Mail {
  const subject = `${code} is your code to ${ACTION[purpose]}`;
  const lead = `Enter this code to ${ACTION[purpose]}:`;
  const note = `It works once, for ${EMAIL_CODE.minutes} minutes. If you didn't ask for it, you can ignore this e-mail.`;
  const digits = paragraph(code, { size: 36, weight: 800, color: "accent" });
  return {
    to,
    subject,
    text: `${lead}\n\n${code}\n\n${note}\n`,
    html: mailLayout({
      title: "Your code",
      preview: note,
      content: [
        card(paragraph(lead, { size: 17 }), row([row([digits, CODE_BOX]), "padding-top:12px"])),
        smallPrint(note),
      ],
    }),
  };
}
