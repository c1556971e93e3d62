import { crewsApi } from "@samebar/core/crews/contract";
import { useWorld } from "@samebar/dev/testing/use-world";
import { like } from "drizzle-orm";
import { expect, test } from "vitest";
import { createApi } from "@/data/api";
import { rateLimits } from "./db/tables/plumbing";

const world = useWorld({ REQUESTS_PER_MINUTE: "100" });

test("a member's requests count over all servers, and against nobody else", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const other = await world.addServer();
  const adaThere = createApi({ apiUrl: other.url, token: ada.token, isOnline: () => true });

  for (let sent = 0; sent < 100; sent++) await ada.api(crewsApi.mine);
  await expect(ada.api(crewsApi.mine)).rejects.toThrow("Too many requests. Try again in 1 minute.");
  for (let sent = 1; sent < 50; sent++) await adaThere(crewsApi.mine);

  await expect(adaThere(crewsApi.mine)).rejects.toThrow("Too many requests");
  await expect(adaThere(crewsApi.mine)).rejects.toThrow("Too many requests");
  await ben.api(crewsApi.mine);
  await other.stop();
});

/** How many networks a server takes these `X-Forwarded-For` headers to come from. */
async function networksAmong(forwarded, TRUSTED_PROXIES) {
  const server = await world.addServer({ TRUSTED_PROXIES });
  await world.db.delete(rateLimits);
  for (const addresses of forwarded) {
    await fetch(`${server.url}/v1/auth/passkey/options`, {
      method: "POST",
      headers: { "x-forwarded-for": addresses },
    });
  }
  await server.stop();
  return world.db.$count(rateLimits);
}

test.each([
  ["a trusted proxy's", "loopback", 2],
  ["nobody else's", "", 1],
])("networks are told apart by %s word", async (_, proxies, networks) => {
  // The first address is the client's own claim, and the last is what the proxy saw.
  const forwarded = ["192.0.2.1", "192.0.2.7, 192.0.2.1", "192.0.2.2"];
  expect(await networksAmong(forwarded, proxies)).toBe(networks);
});

test.each([
  [["2001:db8::1", "2001:db8::a:b:c:d", "2001:db8:0:0:1::"], 1],
  [["2001:db8::1", "2001:db8:0:1::1", "::ffff:192.0.2.1", "::ffff:192.0.2.2"], 4],
])("an IPv6 network is a /64: %j are %i", async (forwarded, networks) => {
  expect(await networksAmong(forwarded, "loopback")).toBe(networks);
});

test("spent limits are cleaned away", async () => {
  await world.db.insert(rateLimits).values({ key: "spent", points: 1, expire: Date.now() - 1 });
  await world.runTimedWork();
  expect(await world.db.$count(rateLimits, like(rateLimits.key, "spent"))).toBe(0);
});
