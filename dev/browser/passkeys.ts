import type { Passkeys } from "@/platform/passkeys";

async function answerTo(prompt: Promise<Credential | null>) {
  try {
    const credential = (await prompt) as PublicKeyCredential;
    return { ...credential.toJSON() };
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotAllowedError") return null;
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported: () => "PublicKeyCredential" in window,
  create: (options: unknown) =>
    answerTo(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
          options as PublicKeyCredentialCreationOptionsJSON,
        ),
      }),
    ),
  get: (options: unknown) =>
    answerTo(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
          options as PublicKeyCredentialRequestOptionsJSON,
        ),
      }),
    ),
};
