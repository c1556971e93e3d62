import { Text } from "@/components/ui/text";
import { joinFacts } from "@/lib/facts";

export function SourceLine({ credits }: { credits: string[] }) {
  const distinct = [...new Set(credits)];
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {`${distinct.length > 1 ? "Sources" : "Source"}: ${joinFacts(...distinct)}`}
    </Text>
  );
}
