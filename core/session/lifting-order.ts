import { oneBarOrder } from "../one-bar/order";
import { withAssignment } from "./changes";
import { currentItem } from "./progress";
import { assignmentOf, isPresent, type SessionItem, type SessionState } from "./state";

const sharesOneBar = (state: SessionState, item: SessionItem) =>
  state.oneBar && item.exercise.loading === "bar";

function liftersOf(state: SessionState, item: SessionItem) {
  return state.members.filter(isPresent).map((member) => {
    const { userId, rack } = member;
    return { userId, rack, targetKg: assignmentOf(member, item.id).targetKg };
  });
}

/** Lightest to heaviest, or as One bar plans it. Blanks go last. */
function freshOrder(state: SessionState, item: SessionItem): string[] {
  const lifters = liftersOf(state, item);
  const blanks = lifters.filter(({ targetKg }) => targetKg === null);
  const byWeight = lifters
    .flatMap(({ targetKg, ...lifter }) => (targetKg === null ? [] : { ...lifter, targetKg }))
    .sort((a, b) => a.targetKg - b.targetKg);
  const ordered = sharesOneBar(state, item) ? oneBarOrder(byWeight, item.sets) : byWeight;
  return [...ordered, ...blanks].map(({ userId }) => userId);
}

/** Everyone keeps their place, and latecomers go last. */
function extendedOrder(state: SessionState, item: SessionItem): string[] {
  return state.members
    .map((member) => ({ member, place: assignmentOf(member, item.id).place }))
    .filter(({ member, place }) => place !== null || isPresent(member))
    .sort((a, b) => (a.place ?? Number.MAX_SAFE_INTEGER) - (b.place ?? Number.MAX_SAFE_INTEGER))
    .map(({ member }) => member.userId);
}

function hasBegun(state: SessionState, item: SessionItem): boolean {
  if (state.status === "lobby") return false;
  return state.sets.some((set) => set.itemId === item.id) || currentItem(state) === item;
}

function needsFreshOrder(before: SessionState, after: SessionState, item: SessionItem): boolean {
  const earlier = before.items.find(({ id }) => id === item.id);
  if (earlier?.exercise.id !== item.exercise.id) return true;
  if (sharesOneBar(before, item) !== sharesOneBar(after, item)) return true;
  const liftersChanged =
    JSON.stringify(liftersOf(before, item)) !== JSON.stringify(liftersOf(after, item));
  return liftersChanged && !hasBegun(before, earlier);
}

/** Brings each exercise's lifting order up to date with a change. It is fixed once that begins. */
export function withLiftingOrder(before: SessionState, after: SessionState): SessionState {
  let { members } = after;
  for (const item of after.items) {
    const order = (needsFreshOrder(before, after, item) ? freshOrder : extendedOrder)(after, item);
    members = members.map((member) => {
      const place = order.indexOf(member.userId);
      return withAssignment(member, item.id, { place: place < 0 ? null : place });
    });
  }
  return { ...after, members };
}
