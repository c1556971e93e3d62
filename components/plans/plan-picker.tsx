import type { PaidPlan } from "@samebar/core/plans/entitlement";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Pressable, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";
import type { Prices } from "@/platform/billing";

const money = (amount: number, { currency }: Prices) =>
  amount.toLocaleString(undefined, { style: "currency", currency });

/** "$39.99 a year" */
export const priceOf = (plan: PaidPlan, prices: Prices) =>
  `${money(prices[plan], prices)} a ${plan === "pro_yearly" ? "year" : "month"}`;

function offersAt(prices: Prices) {
  const perMonth = prices.pro_yearly / 12;
  const saving = Math.floor(100 * (1 - perMonth / prices.pro_monthly));
  return [
    { plan: "pro_yearly", name: "Yearly", note: `${money(perMonth, prices)} a month`, saving },
    { plan: "pro_monthly", name: "Monthly", note: "Billed every month", saving: 0 },
  ] as const;
}

interface PlanPickerProps {
  prices: Prices;
  value: PaidPlan;
  onChange: (plan: PaidPlan) => void;
}

export function PlanPicker({ prices, value, onChange }: PlanPickerProps) {
  return (
    <View role="radiogroup" aria-label="Plan" className="flex-row flex-wrap gap-3">
      {offersAt(prices).map(({ plan, name, note, saving }) => {
        const chosen = plan === value;
        return (
          <Pressable
            key={plan}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(plan)}
            className={cn(
              "grow basis-[8rem] gap-2 rounded-2xl border-2 bg-card p-3.5 active:opacity-70",
              chosen ? "border-accent" : "border-line",
            )}
          >
            <Row className="justify-between">
              <Text variant="label">{name}</Text>
              <Icon as={chosen ? CircleCheck : Circle} tone={chosen ? "accent" : "muted"} />
            </Row>
            <Figure value={money(prices[plan], prices)} size="subheading" label={note} />
            {saving > 0 && <Badge label={`Save ${saving}%`} tone="success" />}
          </Pressable>
        );
      })}
    </View>
  );
}
