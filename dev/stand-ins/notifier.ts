import { randomUUID } from "node:crypto";
import type { Notifier } from "@samebar/core/notifications/notifier";

interface SentNotification {
  userId: string;
  title: string;
  body: string;
  path?: string;
}

/** Records notifications in memory instead of pushing them. */
export function createMemoryNotifier(): Notifier & { sent: SentNotification[] } {
  const sent: SentNotification[] = [];
  return {
    sent,
    register: () => Promise.resolve(randomUUID()),
    send(userId, title, body, path) {
      sent.push({ userId, title, body, path });
      return Promise.resolve();
    },
  };
}
