import { sessionsApi } from "@samebar/core/session/contract";
import type { PlannedSet } from "@samebar/core/session/next-set";
import { setKey } from "@samebar/core/session/set";
import { loadableKg } from "@samebar/core/weights/steps";
import { QueryObserver } from "@tanstack/react-query";
import type { Account } from "../../data/account";
import { sessionsOf } from "../../data/session/sessions";

/** What they lift where they have no 1RM. */
const GUESS_KG = 30;

/** Has an account join each session that it is invited to, and lift `liftMs` into each of its turns. */
export function trainAlong(account: Account, liftMs: number): void {
  const { userId, cache, onClose } = account;
  const sessions = sessionsOf(account);
  const joined = new Set<string>();
  let turn: { key: string; timer: NodeJS.Timeout } | undefined;

  function mySession() {
    const { mySessionId, sessions: shown } = sessions.store.getState();
    const session = shown[mySessionId ?? ""];
    // Whoever opened the lobby is a person, signed in to this account.
    return session?.state.members[0]?.userId === userId && !joined.has(session.state.id)
      ? undefined
      : session;
  }

  function setToLift(): PlannedSet | null | undefined {
    const session = mySession();
    if (session?.state.status !== "live") return null;
    const current = session.view.exercises.find(
      ({ item }) => item.id === session.view.currentItemId,
    );
    return current?.nextUpId === userId
      ? current.rows.find((row) => row.userId === userId)?.nextSet
      : null;
  }

  function lift(): void {
    const [session, set] = [mySession(), setToLift()];
    if (!session || !set) return;
    const actualKg = set.weightKg ?? loadableKg(GUESS_KG, "single", account.me.getState());
    sessions.logSet(session.state.id, set, { actualKg, reps: set.reps });
  }

  function react(): void {
    const state = mySession()?.state;
    // The host role has come to them, so the person has gone.
    if (state?.hostId === userId) return sessions.leave(state.id);
    const set = setToLift();
    if (set && setKey(set) === turn?.key) return;
    clearTimeout(turn?.timer);
    turn = set ? { key: setKey(set), timer: setTimeout(lift, liftMs) } : undefined;
  }

  onClose(sessions.store.subscribe(react));
  onClose(() => clearTimeout(turn?.timer));
  onClose(
    new QueryObserver(cache.client, cache.read(sessionsApi.listOpen)).subscribe(
      ({ data, isFetching }) => {
        const invitation = data?.find(({ myPresence }) => myPresence === "invited");
        if (!invitation || isFetching) return;
        joined.add(invitation.id);
        sessions.join(invitation.id).catch((refusal: Error) => {
          console.warn(`${account.me.getState().name} could not join: ${refusal.message}`);
        });
      },
    ),
  );
}
