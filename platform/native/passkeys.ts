import { create, get, isSupported } from "react-native-passkeys";
import type { Passkeys } from "../passkeys";

/** iOS says so in the error's code, and Android in its message. */
const wasDismissed = (error: unknown) =>
  error instanceof Error &&
  (("code" in error && error.code === "ERR_USER_CANCELLED") ||
    error.message.includes("UserCancelled"));

async function answerTo(prompt: Promise<object | null>) {
  try {
    const credential = await prompt;
    return credential && { ...credential };
  } catch (error) {
    if (wasDismissed(error)) return null;
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported,
  create: (options: unknown) => answerTo(create(options as Parameters<typeof create>[0])),
  get: (options: unknown) => answerTo(get(options as Parameters<typeof get>[0])),
};
