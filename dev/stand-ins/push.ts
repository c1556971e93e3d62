import { serverEvent } from "@samebar/core/contract/event";

export interface Push {
  userId: string;
  title: string;
  body: string;
  path?: string;
}

/** Carries a notification to the phone, in place of a push service. */
export const pushed = serverEvent<Push>("dev:push");
