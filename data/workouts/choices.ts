import { equipment } from "@samebar/core/catalogue/exercise";
import type { Crew } from "@samebar/core/crews/contract";
import type { Choices } from "@samebar/core/workouts/choices";
import { createStore, useStore } from "zustand";
import { perAccount } from "../account";
import { useAccount } from "../provider";

/** Absentees are what is kept, so that someone who joins the crew meanwhile is ticked. */
type Changes = Partial<Omit<Choices, "attendeeIds"> & { absentIds: string[] }>;

const changesByCrew = perAccount(() => createStore<Record<string, Changes>>(() => ({})));

/** The Generator's choices for a crew. They outlive the screen, so a detour to upgrade loses none. */
export function useChoices(crew: Crew, suggested: Pick<Changes, "split" | "equipment"> = {}) {
  const store = changesByCrew(useAccount());
  const changes = useStore(store, (byCrew) => byCrew[crew.id]);
  const everyoneBut = (ids: string[] = []) =>
    crew.members.map(({ id }) => id).filter((id) => !ids.includes(id));

  const chosen: Choices = {
    split: changes?.split ?? suggested.split ?? "push",
    muscleGroups: changes?.muscleGroups ?? [],
    equipment: changes?.equipment ?? suggested.equipment ?? equipment.options,
    attendeeIds: everyoneBut(changes?.absentIds),
  };

  function change({ attendeeIds, ...others }: Partial<Choices>) {
    const absentIds = attendeeIds ? everyoneBut(attendeeIds) : changes?.absentIds;
    store.setState({ [crew.id]: { ...changes, ...others, absentIds } });
  }

  return { chosen, change, reset: () => store.setState({ [crew.id]: {} }) };
}
