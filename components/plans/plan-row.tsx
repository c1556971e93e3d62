import type { PlanStanding } from "@samebar/core/plans/contract";
import { hasFullAccess, type Entitlement } from "@samebar/core/plans/entitlement";
import Crown from "lucide-react-native/icons/crown";
import Gauge from "lucide-react-native/icons/gauge";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useNow } from "@/hooks/use-now";
import { describePlan } from "./describe-plan";

interface PlanRowProps {
  standing: PlanStanding;
  /** In place of the plan's dates. */
  subtitle?: string;
  onPress?: () => void;
}

export function PlanRow({ standing, subtitle, onPress }: PlanRowProps) {
  const { title, detail } = describePlan(standing, useNow());
  return (
    <ListRow
      leading={<PlanIcon entitlement={standing.entitlement} />}
      title={title}
      subtitle={subtitle ?? detail}
      onPress={onPress}
    />
  );
}

function PlanIcon({ entitlement }: { entitlement: Entitlement }) {
  if (!hasFullAccess(entitlement)) return <IconDisc as={Gauge} />;
  if (entitlement.status === "grace") return <IconDisc as={TriangleAlert} tone="warning" />;
  return <IconDisc as={entitlement.plan === "trial" ? Hourglass : Crown} />;
}
