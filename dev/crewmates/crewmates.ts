import { accountApi } from "@samebar/core/account/contract";
import { SECOND } from "@samebar/core/time/durations";
import { connectAccount } from "../../data/account";
import { createApi } from "../../data/api";
import { nodeServices } from "../stand-ins/node-services";
import { trainAlong } from "./crewmate";

/**
 * Simulated crewmates, each running the app's own data layer over a real socket. They join any
 * session in which they are ticked as attending, lift in turn, and go when the host does.
 */
export async function startCrewmates(apiUrl: string, tokens: string[], liftMs = 4 * SECOND) {
  const accounts = await Promise.all(
    tokens.map(async (token) => {
      const me = await createApi({ apiUrl, token, isOnline: () => true })(accountApi.me);
      const account = connectAccount(nodeServices(apiUrl), { token, me }, () => account.close());
      trainAlong(account, liftMs);
      return account;
    }),
  );
  return { stop: () => accounts.forEach((account) => account.close()) };
}
