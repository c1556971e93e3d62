import "./env-file";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { resolve } from "node:path";
import { preloadCities } from "@samebar/server/gyms/cities/load";
import { startDevServer, startStandIns } from "./backend";
import { developmentDatabase } from "./database";
import { EXPO_CLI, QUIET_EXPO } from "./expo";
import { LOOPBACK } from "./loopback";
import { claimPorts } from "./ports";
import { startSampleCrew } from "./sample-crew";
import { appLinksTo } from "./stand-ins/app-links";
import { startInboxPage } from "./stand-ins/inbox/page";

const forPhone = process.argv[2] === "phone";

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((link) => link?.family === "IPv4" && !link.internal);
  const address = process.env.LAN_ADDRESS || found?.address;
  if (!address)
    throw new Error("This computer is on no network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  return address;
}

function startExpo(host: string, port: number, apiUrl: string) {
  const project = resolve(import.meta.dirname, forPhone ? "phone" : "browser");
  const reach = forPhone ? ["--lan"] : ["--web", "--localhost"];
  return spawn(process.execPath, [EXPO_CLI, "start", "--port", String(port), ...reach], {
    cwd: project,
    env: {
      ...process.env,
      ...QUIET_EXPO,
      BROWSER: "none",
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

async function run(): Promise<void> {
  const ports = await claimPorts();
  const host = forPhone ? localNetworkAddress() : "localhost";
  const apiUrl = `http://${host}:${ports.api}`;
  const appUrl = `${forPhone ? "exp" : "http"}://${host}:${ports.app}`;
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const variables = {
    LOG_LEVEL: "warn",
    PUBLIC_URL: apiUrl,
    ...given,
    DATABASE_URL: await developmentDatabase(),
    HOST: forPhone ? "0.0.0.0" : LOOPBACK,
    BROWSER_ORIGINS: appUrl,
  };

  const standIns = await startStandIns();
  const inboxPage = await startInboxPage(standIns.inbox, ports.inbox);
  standIns.inbox.events.on("mail", ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const server = await startDevServer(standIns, variables, {
    extraFeatures: forPhone ? [] : [appLinksTo(appUrl)],
  });

  const sampleCrew = await startSampleCrew(server.ctx, server.url);
  preloadCities(server.ctx);

  const addresses = {
    App: appUrl,
    ...(!forPhone && { "Two phones": `${appUrl}/phones.html` }),
    API: `${apiUrl} (/health, /openapi.json)`,
    Inbox: given.SMTP_URL
      ? "mail goes to SMTP_URL"
      : `http://localhost:${ports.inbox} (${standIns.inbox.url})`,
    Model: `${server.ctx.settings.ai.baseUrl}${given.AI_BASE_URL ? "" : " (stand-in)"}`,
    "Sample crew": `sign in as ${sampleCrew.addresses.join(" or ")}`,
    Crewmates: `${sampleCrew.simulatedNames.join(" and ")} join its sessions by themselves`,
  };
  console.log("\nSamebar is running. Ctrl-C stops it.\n");
  for (const [name, address] of Object.entries(addresses))
    console.log(`  ${name.padEnd(13)}${address}`);
  console.log();

  const expo = startExpo(host, ports.app, apiUrl);
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill());
  await once(expo, "exit");
  sampleCrew.stop();
  await server.stop();
  await Promise.all([standIns.close(), inboxPage.close()]);
  process.exit(expo.exitCode ?? 0);
}

await run().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
