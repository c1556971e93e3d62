import {
  sessionChanged,
  sessionEvents,
  sessionWithdrawn,
  type SessionSnapshot,
} from "@samebar/core/session/events";
import { takesPart } from "@samebar/core/session/state";
import type { Unsubscribe } from "@/platform/device";
import type { Account } from "../account";
import type { Disk } from "./disk";
import { createMirror, type Mirror } from "./mirror";

const STORED_PREFIX = "session:";

/** The sessions that this phone keeps live: those on screen, and the one that the member is in. */
export function createMirrors(
  { userId, socket, onClose }: Account,
  disk: Disk,
  onChange: () => void,
) {
  const all = new Map<string, Mirror>();
  const holders = new Map<string, number>();
  const onDisk = new Set<string>();

  /** The member's own session is stored, so that the app opens into it offline. */
  function review(sessionId: string, mirror: Mirror): void {
    if (all.get(sessionId) !== mirror) return;
    const { snapshot } = mirror.store.getState();
    if (snapshot && takesPart(snapshot.state, userId)) {
      onDisk.add(sessionId);
      disk.write(STORED_PREFIX + sessionId, { ...snapshot, mayTakeOver: false });
    } else {
      if (onDisk.delete(sessionId)) disk.write(STORED_PREFIX + sessionId, null);
      if (!holders.get(sessionId)) drop(sessionId, mirror);
    }
    onChange();
  }

  function drop(sessionId: string, mirror: Mirror): void {
    mirror.close();
    all.delete(sessionId);
    // Without a link the server has forgotten this phone already.
    socket.send(sessionEvents.unfollow, { sessionId }).catch(() => undefined);
  }

  function open(sessionId: string, stored?: SessionSnapshot): Mirror {
    const mirror = createMirror(socket, sessionId, stored);
    all.set(sessionId, mirror);
    mirror.store.subscribe(() => review(sessionId, mirror));
    mirror.reload();
    return mirror;
  }

  const reloadAll = () => all.forEach((mirror) => mirror.reload());
  const pulse = setInterval(
    () => all.forEach((mirror) => mirror.pulse()),
    3 * socket.timing.slowestRetryMs,
  );
  onClose(socket.on(sessionChanged, (change) => all.get(change.sessionId)?.receive(change)));
  onClose(socket.on(sessionWithdrawn, reloadAll));
  onClose(socket.connected.subscribe((connected) => connected && reloadAll()));
  onClose(() => {
    clearInterval(pulse);
    all.forEach((mirror) => mirror.close());
    all.clear();
  });

  return {
    all: all as ReadonlyMap<string, Mirror>,
    async restore(): Promise<void> {
      for (const snapshot of await disk.read<SessionSnapshot>(STORED_PREFIX)) {
        const { id } = snapshot.state;
        onDisk.add(id);
        const mirror = all.get(id) ?? open(id, snapshot);
        if (!mirror.store.getState().snapshot) mirror.store.setState({ snapshot });
      }
    },
    /** Keeps a session live until `release` is called. */
    hold(sessionId: string): { mirror: Mirror; release: Unsubscribe } {
      const count = (by: number) => holders.set(sessionId, (holders.get(sessionId) ?? 0) + by);
      count(1);
      const mirror = all.get(sessionId) ?? open(sessionId);
      const release = () => {
        count(-1);
        review(sessionId, mirror);
      };
      return { mirror, release };
    },
  };
}
