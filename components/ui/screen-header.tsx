import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { Text } from "./text";

/** A longer title, such as a name, is set smaller so that it fits two lines. */
const LONGEST_LARGE_TITLE = 18;

interface ScreenHeaderProps {
  title: string;
  backButton?: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ title, backButton, action }: ScreenHeaderProps) {
  const [firstWord = ""] = title.split(" ");
  const isLong = title.length > LONGEST_LARGE_TITLE;
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-5 pb-2 pt-4">
      {backButton}
      <Text
        level={title ? 1 : undefined}
        variant={isLong ? "heading" : "title"}
        numberOfLines={3}
        // It is large already and never scrolls away, so it grows less than other text.
        maxFontSizeMultiplier={1.25}
        className={cn(
          "flex-1 font-extrabold",
          isLong ? "web:text-[length:min(1.375rem,27px)]" : "web:text-[length:min(1.75rem,35px)]",
          "web:leading-tight",
        )}
      >
        <Text tone="accent">{firstWord}</Text>
        {title.slice(firstWord.length)}
      </Text>
      {action}
    </View>
  );
}
