import type { Answers, DateOrder, Questions } from "@samebar/core/imports/contract";
import type { Unit } from "@samebar/core/weights/units";
import { Card } from "@/components/ui/card";
import { Segmented } from "@/components/ui/segmented";

interface QuestionsCardProps {
  questions: Questions;
  answers: Answers;
  disabled: boolean;
  onAnswer: (answers: Answers) => void;
}

/** Nothing is chosen beforehand: a wrong default would be wrong in every set. */
export function QuestionsCard({ questions, answers, disabled, onAnswer }: QuestionsCardProps) {
  if (!questions.unit && !questions.dateOrder) return null;
  return (
    <Card className="gap-5">
      {questions.unit ? (
        <Segmented<Unit | "">
          label="Which unit are the weights in?"
          hint={`The file doesn't say. One of its sets is ${questions.unit}.`}
          options={[
            { value: "kg", label: "Kilograms", disabled },
            { value: "lb", label: "Pounds", disabled },
          ]}
          value={answers.unit ?? ""}
          onChange={(unit) => unit && onAnswer({ ...answers, unit })}
        />
      ) : null}
      {questions.dateOrder ? (
        <Segmented<DateOrder | "">
          label="How are the dates written?"
          hint={`They can be read both ways. One of them is ${questions.dateOrder}.`}
          options={[
            { value: "day-first", label: "Day first", disabled },
            { value: "month-first", label: "Month first", disabled },
          ]}
          value={answers.dateOrder ?? ""}
          onChange={(dateOrder) => dateOrder && onAnswer({ ...answers, dateOrder })}
        />
      ) : null}
    </Card>
  );
}
