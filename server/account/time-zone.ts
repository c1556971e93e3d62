import { Refusal } from "@samebar/core/contract/refusal";

// Intl also takes offsets such as +05:30, which know nothing of summer time.
const NAMED_ZONE = /^[A-Za-z][\w+\-/]*$/;

function isKnown(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function requireTimeZone(name: string): void {
  if (!NAMED_ZONE.test(name) || !isKnown(name))
    throw Refusal.ofField("timeZone", "Give a time zone such as Europe/Berlin.");
}
