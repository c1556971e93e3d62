import { accountApi } from "@samebar/core/account/contract";
import { passkeysApi } from "@samebar/core/passkeys/contract";
import { MINUTE } from "@samebar/core/time/durations";
import { createAuthenticator } from "@samebar/dev/testing/authenticator";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, test } from "vitest";

const FINGERPRINT = Array(32).fill("FB").join(":");
const ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s";

const world = useWorld({
  APPLE_APP_IDS: "ABCDE12345.com.example.samebar",
  ANDROID_PACKAGE: "com.example.samebar",
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
});

const add = (member, credential) =>
  member.api(passkeysApi.add, { body: { credential, deviceName: "Pixel 9" } });
const signIn = (credential) =>
  world.publicApi(passkeysApi.signIn, { body: { credential, deviceName: "iPad" } });
const challenge = () => world.publicApi(passkeysApi.beginSignIn);
const UNVERIFIED = "We couldn't verify that passkey";

async function memberWithPasskey() {
  const [member, key] = [await world.member("Ada"), createAuthenticator()];
  await add(member, key.create(await member.api(passkeysApi.beginAdding)));
  return { member, key };
}

test.each(["https://samebar.test", ANDROID_ORIGIN])(
  "a passkey signs in from %s without an address",
  async (origin) => {
    const { member, key } = await memberWithPasskey();
    const signedIn = await signIn(key.get(await challenge(), { origin }));

    expect(await world.actAs(signedIn).api(accountApi.me)).toEqual(member.me);
    expect(await member.api(passkeysApi.mine)).toMatchObject([
      { name: "Pixel 9", lastUsedAt: expect.any(Number) },
    ]);
  },
);

test.each([
  ["on another site", { origin: "https://samebar.example" }],
  ["for another domain", { rpId: "samebar.example" }],
  ["without unlocking", { userVerified: false }],
])("a passkey that is made or used %s is refused", async (_, circumstances) => {
  const { member, key } = await memberWithPasskey();
  const made = createAuthenticator().create(
    await member.api(passkeysApi.beginAdding),
    circumstances,
  );
  await expect(add(member, made)).rejects.toThrow(UNVERIFIED);
  await expect(signIn(key.get(await challenge(), circumstances))).rejects.toThrow(UNVERIFIED);
});

test("a signature counts once, within five minutes, and only by the passkey's own key", async () => {
  const { key } = await memberWithPasskey();
  const used = key.get(await challenge());
  await signIn(used);
  await expect(signIn(used)).rejects.toThrow(UNVERIFIED);

  const { response } = createAuthenticator().get(await challenge());
  await expect(signIn({ ...used, response })).rejects.toThrow(UNVERIFIED);

  const slow = key.get(await challenge());
  world.clock.advance(5 * MINUTE);
  await expect(signIn(slow)).rejects.toThrow(UNVERIFIED);
});

test("neither a challenge nor a passkey serves a second account", async () => {
  const { member, key } = await memberWithPasskey();
  const other = await world.member("Bo");
  const forAda = createAuthenticator().create(await member.api(passkeysApi.beginAdding));
  await expect(add(other, forAda)).rejects.toThrow(UNVERIFIED);
  await expect(add(other, key.create(await other.api(passkeysApi.beginAdding)))).rejects.toThrow(
    "already in use",
  );
});

test.each(["packed", "android-key"])(
  "a %s attestation with certificates is refused unread, and a self-signed one is taken",
  async (format) => {
    const [member, key] = [await world.member("Ada"), createAuthenticator()];
    const options = await member.api(passkeysApi.beginAdding);
    const addWith = (attestation) => add(member, key.create(options, { attestation }));
    await expect(addWith({ format, certificates: [Uint8Array.of(1)] })).rejects.toThrow(UNVERIFIED);

    // Verifying it would have used the challenge up.
    await addWith({ format: "packed" });
    expect(await member.api(passkeysApi.mine)).toHaveLength(1);
  },
);

test("a removed passkey says what to do instead", async () => {
  const { member, key } = await memberWithPasskey();
  const [{ id: passkeyId }] = await member.api(passkeysApi.mine);
  await member.api(passkeysApi.remove, { params: { passkeyId } });
  await expect(signIn(key.get(await challenge()))).rejects.toThrow(
    "Sign in with your e-mail address.",
  );
});

test("a garbled credential is bad input", async () => {
  const { member, key } = await memberWithPasskey();
  const response = {
    clientDataJSON: "AA",
    attestationObject: "AA",
    authenticatorData: "AA",
    signature: "AA",
  };
  const sound = key.get(await challenge());
  for (const credential of [{}, { ...sound, id: "\0" }, { ...sound, response }]) {
    await expect(add(member, credential)).rejects.toMatchObject({ code: "invalid" });
    await expect(signIn(credential)).rejects.toMatchObject({ code: "invalid" });
  }
});

test("the association files name the apps from the settings", async () => {
  const file = async (name) => (await fetch(`${world.url}/.well-known/${name}`)).json();
  const appIDs = ["ABCDE12345.com.example.samebar"];
  expect(await file("apple-app-site-association")).toEqual({
    webcredentials: { apps: appIDs },
    applinks: { details: [{ appIDs, components: [{ "/": "/join/*" }, { "/": "/refer/*" }] }] },
  });
  expect(await file("assetlinks.json")).toEqual([
    {
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: "com.example.samebar",
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
