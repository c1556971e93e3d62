import { formatSets, volumeParts } from "@samebar/core/weights/format";
import { volumeKg } from "@samebar/core/weights/load";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { List, ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useMe } from "@/data/provider";
import { joinFacts } from "@/lib/facts";
import { QuietLines } from "./quiet-lines";
import { useJoin } from "./use-join";
import { useLive } from "./use-live";

/** What I lifted, after leaving a session that goes on. */
export function LeftScreen() {
  const { id: userId, unit } = useMe();
  const state = useLive((session) => session.state);
  const join = useJoin(state.id);

  const mine = state.sets
    .filter((set) => set.userId === userId && !set.undone && !set.warmUp)
    .sort((a, b) => a.setNo - b.setNo);
  const volume = volumeParts(volumeKg(mine), unit);
  const lifts = state.items
    .flatMap(({ id, exercise, swappedFrom }) =>
      [...swappedFrom, exercise].map((lifted) => ({
        key: id + lifted.id,
        title: lifted.name,
        subtitle: formatSets(
          mine.filter((set) => set.itemId === id && set.exerciseId === lifted.id),
          unit,
          lifted.loading,
        ),
      })),
    )
    .filter(({ subtitle }) => subtitle);

  return (
    <Screen
      title="You left"
      subtitle={joinFacts(state.title, state.crewName)}
      footer={
        <>
          <QuietLines />
          <Button
            label="Rejoin"
            variant="secondary"
            loading={join.isPending}
            onPress={join.mutate}
          />
          <Button label="Go to Home" size="lg" onPress={() => router.dismissTo("/")} />
        </>
      }
    >
      <Notice
        icon={Users}
        message="The crew's Summary will be here and in History when they have finished."
      />
      {mine.length > 0 && (
        <>
          <Card className="flex-row flex-wrap gap-x-8">
            <Figure size="display" value={volume.figure} unit={volume.suffix} label="Your volume" />
            <Figure size="display" value={mine.length} label={mine.length === 1 ? "Set" : "Sets"} />
          </Card>
          <Card className="py-1">
            <List>
              {lifts.map(({ key, ...lift }) => (
                <ListRow key={key} {...lift} />
              ))}
            </List>
          </Card>
        </>
      )}
    </Screen>
  );
}
