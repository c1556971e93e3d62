import { EMAIL_CODE } from "@samebar/core/auth/contract";
import type { emailCodes } from "../db/tables/auth";
import { mailLayout } from "../mail/layout";
import type { Mail } from "../mail/mailer";

export type CodePurpose = typeof emailCodes.$inferSelect.purpose;

const ACTION: Record<CodePurpose, string> = {
  "sign-in": "sign in to Samebar",
  deletion: "delete your Samebar account",
};

export function codeMail(to: string, purpose: CodePurpose, code: string): Mail {
  const subject = `${code} is your code to ${ACTION[purpose]}`;
  const lead = `Enter this code to ${ACTION[purpose]}:`;
  const note = `It works once, for ${EMAIL_CODE.minutes} minutes. If you didn't ask for it, you can ignore this e-mail.`;
  return {
    to,
    subject,
    text: `${lead}\n\n${code}\n\n${note}\n`,
    html: mailLayout(
      subject,
      `<p style="margin:0">${lead}</p>
<p style="margin:16px 0;font-size:40px;font-weight:800;letter-spacing:6px;color:#FF6B2C">${code}</p>
<p style="margin:0;font-size:15px;color:#8E8E93">${note}</p>`,
    ),
  };
}
