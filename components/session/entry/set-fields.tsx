import { View } from "react-native";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useUnsavedText } from "@/components/ui/unsaved-text";
import { useSpokenAlert } from "@/hooks/use-spoken-alert";
import { useStableHandler } from "@/hooks/use-stable-handler";
import { NumberPill } from "./number-pill";
import type { SetDraft } from "./use-set-draft";

function weightUnit({ unit, loading, assisted }: SetDraft): string {
  if (loading === "bodyweight") return `${unit} ${assisted ? "assist" : "added"}`;
  return loading === "each" ? `${unit} each` : unit;
}

export function SetFields({ draft }: { draft: SetDraft }) {
  const error = [draft.weightError, draft.repsError].filter(Boolean).join(" ");
  useSpokenAlert(error);
  return (
    <View className="gap-1">
      {error ? (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      ) : null}
      <View className="flex-row gap-2">
        <NumberPill
          label="Weight"
          unit={weightUnit(draft)}
          inputMode="decimal"
          text={draft.weightText}
          error={draft.weightError}
          onChangeText={useStableHandler(draft.typeWeight)}
          onStep={useStableHandler(draft.stepWeight)}
          onBlur={useStableHandler(draft.settleWeight)}
          className="flex-1"
        />
        <NumberPill
          label="Reps"
          unit="reps"
          inputMode="numeric"
          text={draft.repsText}
          error={draft.repsError}
          onChangeText={useStableHandler(draft.typeReps)}
          onStep={useStableHandler(draft.stepReps)}
          className="w-2/5 min-w-[134px]"
        />
      </View>
    </View>
  );
}

/** A keypad has no minus sign, so a bodyweight lift says here which way its weight counts. */
export function AssistChoice({ draft }: { draft: SetDraft }) {
  return (
    <Segmented
      label="Added or assisted"
      hideLabel
      options={[
        { value: "added", label: "Added" },
        { value: "assisted", label: "Assisted" },
      ]}
      value={draft.assisted ? "assisted" : "added"}
      onChange={(choice) => draft.setAssisted(choice === "assisted")}
    />
  );
}

/** The fields as a sheet shows them. It asks before it drops a change. */
export function SheetSetFields({ draft }: { draft: SetDraft }) {
  useUnsavedText(draft.isChanged);
  return (
    <>
      {draft.loading === "bodyweight" && <AssistChoice draft={draft} />}
      <SetFields draft={draft} />
    </>
  );
}
