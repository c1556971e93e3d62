import type { Exercise } from "@samebar/core/catalogue/exercise";
import { groupedBy } from "@samebar/core/lists/grouped-by";
import type { PastSet } from "@samebar/core/records/contract";
import { formatSet } from "@samebar/core/weights/format";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ListChecks from "lucide-react-native/icons/list-checks";
import { Pressable, View } from "react-native";
import { RecordBadge } from "@/components/history/badges";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { List } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { useMe } from "@/data/provider";
import { usePastSets } from "@/data/records/lifts";
import { formatDate } from "@/lib/dates";

/** A page may end in mid-session, and that session waits for the next one. */
function wholeSessions(sets: PastSet[], hasMore: boolean) {
  const sessions = [...groupedBy(sets, (set) => set.sessionId)];
  return hasMore && sessions.length > 1 ? sessions.slice(0, -1) : sessions;
}

export function PastSetsCard({ exercise }: { exercise: Exercise }) {
  const pastSets = usePastSets(exercise.id);
  return (
    <Loaded query={pastSets}>
      {(sets) =>
        sets.length > 0 && (
          <Card title="Past sets" icon={ListChecks} className="gap-1 pb-1">
            <List>
              {wholeSessions(sets, pastSets.hasNextPage).map(([sessionId, newestFirst]) => (
                <SessionSets key={sessionId} exercise={exercise} newestFirst={newestFirst} />
              ))}
              {pastSets.hasNextPage && (
                <Button
                  label="Show earlier sets"
                  variant="link"
                  loading={pastSets.isFetchingNextPage}
                  onPress={() => pastSets.fetchNextPage({ throwOnError: true }).catch(toast.error)}
                />
              )}
            </List>
          </Card>
        )
      }
    </Loaded>
  );
}

interface SessionSetsProps {
  exercise: Exercise;
  newestFirst: [PastSet, ...PastSet[]];
}

function SessionSets({ exercise, newestFirst }: SessionSetsProps) {
  const { unit } = useMe();
  const { sessionId, doneAt } = newestFirst.at(-1) ?? newestFirst[0];
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/history/${sessionId}`)}
      className="flex-row items-center gap-2 py-3 active:opacity-70"
    >
      <View className="flex-1 flex-row flex-wrap gap-x-2.5 gap-y-1">
        <Text variant="caption" tone="muted" className="basis-[4.75rem] pt-0.5">
          {formatDate(doneAt)}
        </Text>
        <View className="max-w-full grow basis-[6rem] gap-1">
          {newestFirst.toReversed().map((set) => (
            <Row key={set.id} className="flex-wrap gap-x-2 gap-y-0">
              <Text variant="label" tabular>
                {formatSet(set, unit, exercise.loading)}
              </Text>
              {set.isRecord && <RecordBadge />}
            </Row>
          ))}
        </View>
      </View>
      <Icon as={ChevronRight} size={18} tone="muted" />
    </Pressable>
  );
}
