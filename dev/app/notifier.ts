import type { Notifier } from "@samebar/core/notifications/notifier";
import { openSocket, type LiveSocket } from "@/data/socket";
import type { Services } from "@/platform/services";
import { pushed, type Push } from "../stand-ins/push";
import { signedInToken } from "./signed-in-token";

/** Receives the dev server's notifications on a link of its own, and shows them as local ones. */
export function createLocalNotifier(services: Services): Pick<Notifier, "register"> {
  const { apiUrl, tokenStore, alerts, device } = services;
  const pushToken = device.newId();
  let link: { token: string; socket: LiveSocket } | undefined;

  const show = ({ title, body, path }: Push) =>
    void alerts.schedule({ id: device.newId(), channel: "records", title, body, path });

  return {
    async register() {
      const token = await signedInToken(tokenStore);
      if (!token) return null;
      if (token !== link?.token) {
        link?.socket.close();
        link = { token, socket: openSocket({ apiUrl, token }) };
        link.socket.on(pushed, show);
      }
      // Nothing is kept for a phone that isn't listening yet.
      const { connected } = link.socket;
      if (!connected.getState()) await new Promise((resolve) => connected.subscribe(resolve));
      return pushToken;
    },
  };
}
