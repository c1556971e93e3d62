import { cuesFor } from "@samebar/core/catalogue/catalogue";
import type { Exercise } from "@samebar/core/catalogue/exercise";
import { MUSCLE_LABELS } from "@samebar/core/catalogue/labels";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";

export function TechniqueCard({ exercise }: { exercise: Exercise }) {
  const cues = cuesFor(exercise.id);
  return (
    <Card title={cues.length > 0 ? "Muscles and cues" : "Muscles"} icon={Lightbulb}>
      <Row className="flex-wrap gap-2">
        <Badge label={MUSCLE_LABELS[exercise.primaryMuscle]} tone="accent" />
        {exercise.secondaryMuscles.map((muscle) => (
          <Badge key={muscle} label={MUSCLE_LABELS[muscle]} />
        ))}
      </Row>
      {cues.map((cue, index) => (
        <Row key={cue} className="items-start">
          <Text variant="label" tone="accent" tabular>
            {index + 1}
          </Text>
          <Text className="flex-1">{cue}</Text>
        </Row>
      ))}
    </Card>
  );
}
