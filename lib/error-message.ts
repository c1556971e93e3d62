import { isRefusal } from "@samebar/core/contract/refusal";

/** What to tell the member. Only a refusal's message is written for them. */
export const errorMessage = (error: unknown): string =>
  isRefusal(error) ? error.message : "Something went wrong. Try again.";
