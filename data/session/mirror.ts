import { isRefusal, type Refusal } from "@samebar/core/contract/refusal";
import { applyChange } from "@samebar/core/session/changes";
import { sessionEvents, type SessionSnapshot } from "@samebar/core/session/events";
import type { SessionChange } from "@samebar/core/session/state";
import { createStore } from "zustand/vanilla";
import type { LiveSocket } from "../socket";
import { backoffMs, isFinal } from "./retry";

/** Just after launch there is no link yet, which is not worth an error on screen. */
const QUIET_FAILURES = 2;

interface Reflection {
  snapshot?: SessionSnapshot;
  /** False while the snapshot is only what the phone had stored. */
  hasLoaded: boolean;
  /** Why there is no snapshot. */
  error?: Refusal;
}

export type Mirror = ReturnType<typeof createMirror>;

/** The server's state of one session: changes are applied in order, and a gap means a reload. */
export function createMirror(socket: LiveSocket, sessionId: string, stored?: SessionSnapshot) {
  const store = createStore<Reflection>(() => ({ snapshot: stored, hasLoaded: false }));
  const early = new Map<number, SessionChange>();
  let announcedVersion = 0;
  let loads = Promise.resolve();
  let loading = false;
  let failures = 0;
  let catchUp: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const version = () => store.getState().snapshot?.state.version ?? -1;
  const isBehind = () => failures > 0 || version() < announcedVersion;

  /** Changes can overtake each other on the way, so a gap gets a moment to close by itself. */
  function reloadUnlessCaughtUp(): void {
    if (catchUp || closed || !isBehind() || isFinal(store.getState().error)) return;
    catchUp = setTimeout(
      () => {
        catchUp = undefined;
        if (isBehind() && !loading) reload();
      },
      backoffMs(failures, socket.timing),
    );
  }

  function expect(announced: number): void {
    announcedVersion = Math.max(announcedVersion, announced);
    reloadUnlessCaughtUp();
  }

  function advanceFrom(snapshot: SessionSnapshot): void {
    let { state } = snapshot;
    for (let change; (change = early.get(state.version + 1));) state = applyChange(state, change);
    for (const held of early.keys()) if (held <= state.version) early.delete(held);
    store.setState({ snapshot: { ...snapshot, state }, hasLoaded: true, error: undefined });
  }

  async function fetchWith(
    event: typeof sessionEvents.join | typeof sessionEvents.follow,
  ): Promise<void> {
    loading = true;
    announcedVersion = 0;
    try {
      advanceFrom(await socket.send(event, { sessionId }));
      failures = 0;
    } catch (error) {
      failures++;
      throw error;
    } finally {
      loading = false;
      reloadUnlessCaughtUp();
    }
  }

  /** One at a time, so that an older answer can't land on a newer one. */
  function load(event: Parameters<typeof fetchWith>[0]): Promise<void> {
    const loaded = loads.then(() => (closed ? undefined : fetchWith(event)));
    loads = loaded.catch(() => undefined);
    return loaded;
  }

  function fail(error: unknown): void {
    if (isFinal(error)) store.setState({ snapshot: undefined, error });
    else if (isRefusal(error) && version() < 0 && failures > QUIET_FAILURES)
      store.setState({ error });
  }

  const reload = () => void load(sessionEvents.follow).catch(fail);

  return {
    store,
    expect,
    reload,
    join: () => load(sessionEvents.join),
    receive(change: SessionChange): void {
      const { snapshot } = store.getState();
      early.set(change.version, change);
      if (snapshot && !loading) advanceFrom(snapshot);
      expect(change.version);
    },
    /** Finds out about a last change that never arrived, which leaves no gap to notice. */
    pulse(): void {
      socket.send(sessionEvents.pulse, { sessionId }).then(({ version, mayTakeOver }) => {
        const { snapshot } = store.getState();
        if (snapshot && snapshot.mayTakeOver !== mayTakeOver)
          store.setState({ snapshot: { ...snapshot, mayTakeOver } });
        expect(version);
      }, fail);
    },
    close(): void {
      closed = true;
      clearTimeout(catchUp);
    },
  };
}
