import type { Proposal } from "@samebar/core/imports/proposals";
import { formatEstimate, formatSet } from "@samebar/core/weights/format";
import Gauge from "lucide-react-native/icons/gauge";
import { Card } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { formatDate } from "@/lib/dates";
import { joinFacts } from "@/lib/facts";
import { ShortList } from "./short-list";

const NO_BREAK_SPACE = "\u00A0";

interface ProposalsCardProps {
  proposals: Proposal[];
  isTaken: (proposal: Proposal) => boolean;
  onTake: (proposal: Proposal, on: boolean) => void;
}

export function ProposalsCard({ proposals, isTaken, onTake }: ProposalsCardProps) {
  if (proposals.length === 0) return null;
  return (
    <Card title="Your 1RMs" icon={Gauge} className="gap-2 pb-1">
      <Text tone="muted">
        From the last three months of this file. They set your weights in a crew workout.
      </Text>
      <ShortList items={proposals} of="1RMs">
        {(proposal) => (
          <ProposalRow
            key={proposal.name}
            proposal={proposal}
            value={isTaken(proposal)}
            onChange={(on) => onTake(proposal, on)}
          />
        )}
      </ShortList>
    </Card>
  );
}

interface ProposalRowProps {
  proposal: Proposal;
  value: boolean;
  onChange: (on: boolean) => void;
}

function ProposalRow({ proposal, ...toggle }: ProposalRowProps) {
  const { unit } = useMe();
  const { exercise, valueKg, at, replacesKg } = proposal;
  const basis = joinFacts(formatSet(proposal, unit, exercise.loading), formatDate(at));
  const replaces = replacesKg === null ? "" : `\nReplaces your ${formatEstimate(replacesKg, unit)}`;
  const value = formatEstimate(valueKg, unit).replace(" ", NO_BREAK_SPACE);
  const withBodyweight = exercise.loading === "bodyweight" ? ", bodyweight included" : "";
  return (
    <SwitchRow
      {...toggle}
      title={`${exercise.name}: ${value}${withBodyweight}`}
      subtitle={basis + replaces}
    />
  );
}
