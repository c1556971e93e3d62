import { FREE_HISTORY_DAYS, FREE_PER_MONTH } from "@samebar/core/plans/limits";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Sparkles from "lucide-react-native/icons/sparkles";
import Users from "lucide-react-native/icons/users";
import Zap from "lucide-react-native/icons/zap";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";

const BENEFITS = [
  { icon: Sparkles, title: "Unlimited AI workouts", free: `${FREE_PER_MONTH.generations} a month` },
  { icon: Users, title: "Unlimited crew sessions", free: `${FREE_PER_MONTH.sessions} a month` },
  { icon: CalendarDays, title: "Your full history", free: `the last ${FREE_HISTORY_DAYS} days` },
  { icon: Zap, title: "Priority AI model", free: "the standard model" },
];

export function PlanComparison() {
  return (
    <Card className="py-1">
      <List>
        {BENEFITS.map(({ icon, title, free }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={`Free has ${free}`} />
        ))}
      </List>
    </Card>
  );
}
