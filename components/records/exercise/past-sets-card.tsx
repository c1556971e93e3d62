import type { Exercise } from "@samebar/core/catalogue/exercise";
import { groupedBy } from "@samebar/core/lists/grouped-by";
import type { PastSet } from "@samebar/core/records/contract";
import { formatSet } from "@samebar/core/weights/format";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ListChecks from "lucide-react-native/icons/list-checks";
import Trophy from "lucide-react-native/icons/trophy";
import { Pressable, View } from "react-native";
import { Badge } from "@/components/ui/badge";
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

export function PastSetsCard({ exercise }: { exercise: Exercise }) {
  const pastSets = usePastSets(exercise.id);
  return (
    <Loaded query={pastSets}>
      {(sets) =>
        sets.length > 0 && (
          <Card title="Past sets" icon={ListChecks} className="gap-1 pb-1">
            <List>
              {[...groupedBy(sets, (set) => set.sessionId)].map(([sessionId, newestFirst]) => (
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
      onPress={() => router.push(`/history/${sessionId}`)}
      className="flex-row items-center gap-2 py-3 active:opacity-70"
    >
      <View className="flex-1 gap-2">
        <Text variant="label">{formatDate(doneAt)}</Text>
        <Row className="flex-wrap gap-1.5">
          {newestFirst.toReversed().map((set) => {
            const label = formatSet(set, unit, exercise.loading);
            return set.isRecord ? (
              <Badge key={set.id} label={`${label} PR`} tone="accent" icon={Trophy} />
            ) : (
              <Badge key={set.id} label={label} />
            );
          })}
        </Row>
      </View>
      <Icon as={ChevronRight} size={18} tone="muted" />
    </Pressable>
  );
}
