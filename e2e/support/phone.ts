import type { Browser, BrowserContextOptions, Page } from "@playwright/test";
import type { SignedIn } from "@samebar/core/auth/contract";

const TOKEN_KEY = "samebar-token";

export interface PhoneSetup extends BrowserContextOptions {
  appUrl: string;
  apiUrl: string;
  signedIn?: SignedIn;
}

/** A blank page in a browser context of its own, which stands for one member's phone. */
export async function newPhone(
  browser: Browser,
  { appUrl, apiUrl, signedIn, ...options }: PhoneSetup,
): Promise<Page> {
  const localStorage = signedIn
    ? [{ name: TOKEN_KEY, value: JSON.stringify({ token: signedIn.token, me: signedIn.me }) }]
    : [];
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    colorScheme: "dark",
    locale: "en-GB",
    timezoneId: signedIn?.me.timeZone ?? "UTC",
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...options,
  });
  await context.addInitScript({ content: `window.samebarApiUrl = ${JSON.stringify(apiUrl)}` });
  return context.newPage();
}

/** Lets the phone make and use passkeys, as if its owner passed the screen lock each time. */
export async function addAuthenticator(phone: Page): Promise<void> {
  const devTools = await phone.context().newCDPSession(phone);
  await devTools.send("WebAuthn.enable");
  await devTools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
