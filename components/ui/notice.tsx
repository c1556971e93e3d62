import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSpokenAlert } from "@/hooks/use-spoken-alert";
import { cn } from "@/lib/cn";
import { Icon } from "./icon";
import { Text } from "./text";

const LOOKS = {
  muted: { icon: Info, surface: "border-line bg-inset" },
  info: { icon: Info, surface: "border-info/25 bg-info/10" },
  accent: { icon: Info, surface: "border-accent/25 bg-accent/10" },
  success: { icon: CircleCheck, surface: "border-success/25 bg-success/10" },
  warning: { icon: TriangleAlert, surface: "border-warning/25 bg-yellow-400/10" },
  danger: { icon: CircleAlert, surface: "border-danger/25 bg-danger/10" },
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** A small button under the message. */
  action?: ReactNode;
  className?: string;
}

/** A message that stays in the page. */
export function Notice({ message, title, tone = "muted", icon, action, className }: NoticeProps) {
  useSpokenAlert(tone === "danger" ? message : undefined);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={cn("flex-row gap-2.5 rounded-xl border p-3", LOOKS[tone].surface, className)}
    >
      <Icon as={icon ?? LOOKS[tone].icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? <Text variant="label">{title}</Text> : null}
        <Text>{message}</Text>
        {action ? <View className="mt-2 flex-row flex-wrap gap-2">{action}</View> : null}
      </View>
    </View>
  );
}
