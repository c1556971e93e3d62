import type { Proposal } from "@samebar/core/imports/proposals";
import { estimateParts, formatEstimate, formatSet } from "@samebar/core/weights/format";
import Gauge from "lucide-react-native/icons/gauge";
import { joinFacts } from "@/components/history/facts";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { Figure } from "@/components/ui/figure";
import { useMe } from "@/data/provider";
import { formatDate } from "@/lib/dates";
import { ShortList } from "./short-list";

interface ProposalsCardProps {
  proposals: Proposal[];
  isTaken: (proposal: Proposal) => boolean;
  onTake: (proposals: Proposal[], on: boolean) => void;
}

export function ProposalsCard({ proposals, isTaken, onTake }: ProposalsCardProps) {
  if (proposals.length === 0) return null;
  const stale = proposals.filter(({ isStale, replacesKg }) => isStale && replacesKg === null);
  return (
    <Card title="Your 1RMs" icon={Gauge} className="gap-2 pb-1">
      <Text tone="muted">
        From the last three months of this file. They set your weights in a crew workout.
      </Text>
      {!stale.every(isTaken) && (
        <Notice
          message="Those from over a year ago are off, since your strength may have changed."
          action={
            <Button
              label="Use them anyway"
              variant="secondary"
              size="sm"
              className="bg-card"
              onPress={() => onTake(stale, true)}
            />
          }
        />
      )}
      <ShortList items={proposals} of="1RMs">
        {(proposal) => (
          <ProposalRow
            key={proposal.name}
            proposal={proposal}
            value={isTaken(proposal)}
            onChange={(on) => onTake([proposal], on)}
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
  return (
    <SwitchRow
      {...toggle}
      title={exercise.name}
      aria-label={`${exercise.name}, ${formatEstimate(valueKg, unit)}`}
      subtitle={basis + replaces}
      leading={
        <Figure
          size="lead"
          value={estimateParts(valueKg, unit).figure}
          label={unit}
          className="min-w-14 items-center rounded-xl bg-inset px-1 py-1"
        />
      }
    />
  );
}
