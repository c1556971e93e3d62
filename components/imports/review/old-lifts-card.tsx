import { Card } from "@/components/ui/card";
import { Segmented } from "@/components/ui/segmented";
import type { Choices } from "../use-picked-export";

type Answer = NonNullable<Choices["oldLifts"]>;

interface OldLiftsCardProps {
  answer?: Answer;
  onAnswer: (answer: Answer) => void;
}

/** Only the member knows whether they have trained since the file ends. */
export function OldLiftsCard({ answer, onAnswer }: OldLiftsCardProps) {
  return (
    <Card>
      <Segmented<Answer | "">
        label="Take your 1RMs from these lifts?"
        hint="They are over a year old. If you start fresh, your next sets give your 1RMs. History and records come in either way."
        options={[
          { value: "use", label: "Use them" },
          { value: "skip", label: "Start fresh" },
        ]}
        value={answer ?? ""}
        onChange={(chosen) => chosen && onAnswer(chosen)}
      />
    </Card>
  );
}
