import Crown from "lucide-react-native/icons/crown";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { Progress } from "@/components/ui/progress";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";

interface MemberBarProps {
  name: string;
  isMe?: boolean;
  rank?: number;
  value: number;
  /** The value that fills the bar. */
  most?: number;
  figure: string;
  suffix?: string;
}

/** One member's figure, with a bar to hold it against the others'. */
export function MemberBar({ name, isMe, rank, value, most, figure, suffix = "" }: MemberBarProps) {
  const spoken = [
    rank && `Rank ${rank}`,
    isMe ? `${name} (you)` : name,
    `${figure} ${suffix}`.trim(),
  ];
  return (
    <Row
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(", ")}
      className="min-h-11"
    >
      {rank !== undefined && (
        <View className="min-w-[1.125rem] items-center">
          {rank === 1 ? (
            <Icon as={Crown} size={18} tone="warning" />
          ) : (
            <Text variant="label" tone="muted" tabular>
              {rank}
            </Text>
          )}
        </View>
      )}
      <Avatar name={name} highlighted={isMe} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" numberOfLines={2} className="max-w-full grow basis-[3.5rem]">
            {name}
          </Text>
          <Figure size="lead" value={figure} unit={suffix} className="max-w-full" />
        </View>
        <View aria-hidden>
          <Progress label={name} value={value} max={most} tone={isMe ? "accent" : "muted"} />
        </View>
      </View>
    </Row>
  );
}
