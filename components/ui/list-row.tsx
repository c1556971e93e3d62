import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Pressable, View, type ViewProps } from "react-native";
import { cn } from "@/lib/cn";
import { Icon, IconDisc } from "./icon";
import { Separator } from "./separator";
import { Text } from "./text";

export const ROW_LAYOUT = "min-h-14 flex-row items-center gap-3 py-2";
/** With less room than this, the trailing controls drop to a line of their own. */
const BESIDE_TRAILING = "max-w-full grow basis-[6rem]";

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Drawn on a disc. */
  icon?: LucideIcon;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Grey text, a figure or a badge at the end. It drops under the title when space is short. */
  value?: ReactNode;
  tone?: "danger";
}

export function RowContent({ title, subtitle, icon, leading, value, tone }: RowContentProps) {
  return (
    <>
      {icon ? <IconDisc as={icon} tone={tone} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="max-w-full grow basis-[6rem] gap-0.5">
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {typeof value === "string" || typeof value === "number" ? (
          <Text tone="muted" className="max-w-full">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </>
  );
}

interface ListRowProps
  extends RowContentProps, Pick<ViewProps, "aria-label" | "testID" | "className"> {
  onPress?: () => void;
  disabled?: boolean;
  /** Controls of their own after the row, outside its pressable part. */
  trailing?: ReactNode;
  chevron?: boolean;
}

export function ListRow({
  onPress,
  disabled,
  trailing,
  chevron = !trailing,
  className,
  testID,
  "aria-label": label,
  ...content
}: ListRowProps) {
  return (
    <View
      testID={testID}
      className={cn("flex-row flex-wrap items-center justify-end gap-x-2", className)}
    >
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          className={cn(ROW_LAYOUT, BESIDE_TRAILING, "active:opacity-70", disabled && "opacity-40")}
        >
          <RowContent {...content} />
          {chevron && <Icon as={ChevronRight} size={18} tone="muted" />}
        </Pressable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={label}
          className={cn(ROW_LAYOUT, BESIDE_TRAILING)}
        >
          <RowContent {...content} />
        </View>
      )}
      {trailing ? (
        <View className="max-w-full flex-row flex-wrap items-center justify-end gap-2 py-1.5">
          {trailing}
        </View>
      ) : null}
    </View>
  );
}

/** Rows with a line between each two. */
export function List({ children, ...props }: ViewProps) {
  return (
    <View {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
