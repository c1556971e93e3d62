import type { Exercise } from "../catalogue/exercise";
import { Refusal } from "../contract/refusal";
import { inOrderOf } from "../workouts/order";
import { MAX_WORKOUT_ITEMS, type WorkoutItem } from "../workouts/workout";
import { withAssignment, withMember } from "./changes";
import { requireActingFor, requireHost, requirePresent } from "./guards";
import { assignmentOf, type Adjustment, type SessionItem, type SessionState } from "./state";

function requireItem(state: SessionState, itemId: string): SessionItem {
  const item = state.items.find(({ id }) => id === itemId);
  if (!item) throw new Refusal("conflict", "That exercise is no longer in the workout.");
  return item;
}

/** An exercise that was added while the host was dragging keeps its place at the end. */
export function reorder(state: SessionState, senderId: string, itemIds: string[]): SessionState {
  requireHost(state, senderId);
  return { ...state, items: inOrderOf(itemIds, state.items) };
}

export function swap(
  state: SessionState,
  senderId: string,
  itemId: string,
  exercise: Exercise,
): SessionState {
  requirePresent(state, senderId);
  const item = requireItem(state, itemId);
  const swappedFrom = [...item.swappedFrom, item.exercise].filter(({ id }) => id !== exercise.id);
  const items = state.items.map((other) =>
    other === item ? { ...item, exercise, swappedFrom } : other,
  );
  return { ...state, items };
}

export function addItem(state: SessionState, senderId: string, item: WorkoutItem): SessionState {
  requireHost(state, senderId);
  if (state.items.length >= MAX_WORKOUT_ITEMS) {
    throw new Refusal("conflict", `A session has at most ${MAX_WORKOUT_ITEMS} exercises.`);
  }
  return { ...state, items: [...state.items, { ...item, swappedFrom: [] }] };
}

/** Sets that were logged under it stay. */
export function removeItem(state: SessionState, senderId: string, itemId: string): SessionState {
  requireHost(state, senderId);
  const items = state.items.filter(({ id }) => id !== itemId);
  if (items.length === 0)
    throw new Refusal("conflict", "Keep at least one exercise, or end the session.");
  return { ...state, items };
}

export interface Adjusted {
  userId: string;
  itemId: string;
  adjustment: Adjustment;
}

export function withAdjustment(
  state: SessionState,
  { userId, itemId, adjustment }: Adjusted,
): SessionState {
  return withMember(state, userId, (member) =>
    adjustment.editedAt > assignmentOf(member, itemId).adjustment.editedAt
      ? withAssignment(member, itemId, { adjustment })
      : member,
  );
}

export function adjust(state: SessionState, senderId: string, adjusted: Adjusted): SessionState {
  requireActingFor(state, senderId, adjusted.userId);
  requireItem(state, adjusted.itemId);
  return withAdjustment(state, adjusted);
}

export function setOneBar(state: SessionState, senderId: string, oneBar: boolean): SessionState {
  requireHost(state, senderId);
  return { ...state, oneBar };
}
