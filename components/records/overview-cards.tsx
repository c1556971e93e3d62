import { recordsApi } from "@samebar/core/records/contract";
import { estimateParts, formatChange } from "@samebar/core/weights/format";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Gauge from "lucide-react-native/icons/gauge";
import Scale from "lucide-react-native/icons/scale";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { useLifts } from "@/data/records/lifts";
import { useRead } from "@/data/requests";
import { formatShortDate } from "@/lib/dates";

export function OverviewCards() {
  const { unit, bodyweightKg } = useMe();
  const known = useLifts().data?.filter((lift) => lift.oneRepMax).length;
  const previous = useRead(recordsApi.listWeighIns).data?.at(-2);
  return (
    <Row className="flex-wrap items-stretch">
      <Tile title="Strength" icon={Gauge} href="/strength">
        <Figure
          size="title"
          value={known ?? "–"}
          unit={known === 1 ? "lift" : "lifts"}
          label={known === 0 ? "Add your 1RMs" : "Your 1RMs"}
        />
      </Tile>
      <Tile title="Bodyweight" icon={Scale} href="/bodyweight">
        <Figure
          size="title"
          value={estimateParts(bodyweightKg, unit).figure}
          unit={unit}
          label={
            previous
              ? `${formatChange(bodyweightKg - previous.valueKg, unit)} since ${formatShortDate(previous.at)}`
              : "Log a weigh-in"
          }
        />
      </Tile>
    </Row>
  );
}

interface TileProps {
  title: string;
  icon: LucideIcon;
  href: string;
  children: ReactNode;
}

function Tile({ title, icon, href, children }: TileProps) {
  return (
    <Card className="max-w-full grow basis-[8rem] gap-1.5" onPress={() => router.navigate(href)}>
      <Row className="gap-2">
        <Icon as={icon} size={18} tone="accent" />
        <Text variant="caption" className="shrink font-semibold">
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
