import * as z from "zod";

const base64url = z.string().regex(/^[\w-]+$/, "That is not a passkey.");

/** Keeps the parts that are verified. Phones differ in what else they send. */
const credential = <Shape extends z.ZodRawShape>(response: Shape) =>
  z.object({
    id: base64url,
    rawId: base64url,
    type: z.literal("public-key"),
    response: z.object({ clientDataJSON: base64url, ...response }),
    clientExtensionResults: z.object({}).catch({}),
  });

export const newCredential = credential({ attestationObject: base64url });

export const usedCredential = credential({ authenticatorData: base64url, signature: base64url });
