import { authApi } from "@samebar/core/auth/contract";
import { passkeysApi } from "@samebar/core/passkeys/contract";
import { onlyRow } from "@samebar/server/db/database";
import { createAuthenticator } from "../../authenticator";
import { ANYONE, call, PERSONAL, SIGNED_IN, visit } from "../entry";
import { addPasskey } from "../scene";

const deviceName = "Phone";

export const entries = [
  call(authApi.requestCode, ANYONE, (_, { email }) => ({ body: { email } })),
  call(authApi.signIn, ANYONE, async ({ world }, { email }) => {
    await world.publicApi(authApi.requestCode, { body: { email } });
    return { body: { email, code: world.inbox.codeFor(email), deviceName } };
  }),
  call(authApi.signOut, SIGNED_IN),
  call(authApi.signOutEverywhere, SIGNED_IN),
  call(authApi.devices, SIGNED_IN),
  call(authApi.signOutDevice, PERSONAL, async ({ owner }) => ({
    params: { deviceId: onlyRow(await owner.api(authApi.devices)).id },
  })),

  call(passkeysApi.mine, SIGNED_IN),
  call(passkeysApi.beginAdding, SIGNED_IN),
  call(
    passkeysApi.add,
    { ...SIGNED_IN, stranger: "invalid", removed: "invalid", member: "invalid" },
    async ({ owner }) => ({
      body: {
        credential: createAuthenticator().create(await owner.api(passkeysApi.beginAdding)),
        deviceName,
      },
    }),
  ),
  call(passkeysApi.remove, PERSONAL, async ({ owner }) => ({
    params: { passkeyId: onlyRow(await owner.api(passkeysApi.mine)).id },
  })),
  call(passkeysApi.beginSignIn, ANYONE),
  call(passkeysApi.signIn, ANYONE, async ({ world, stranger }) => {
    const passkey = await addPasskey(stranger);
    return {
      body: { credential: passkey.get(await world.publicApi(passkeysApi.beginSignIn)), deviceName },
    };
  }),
  visit("GET /.well-known/apple-app-site-association"),
  visit("GET /.well-known/assetlinks.json"),
];
