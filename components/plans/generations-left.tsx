import { ALLOWANCE_NOUNS, FREE_PER_MONTH } from "@samebar/core/plans/limits";
import { Text } from "@/components/ui/text";
import { useStanding } from "@/data/plans";

export function GenerationsLeft() {
  const left = useStanding().data?.left;
  if (!left) return null;
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {`${left.generations} of ${FREE_PER_MONTH.generations} free ${ALLOWANCE_NOUNS.generations}s left this month`}
    </Text>
  );
}
