import type { ReactNode } from "react";
import { View } from "react-native";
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
        growsLess
        className="min-w-0 flex-1 font-extrabold"
      >
        <Text tone="accent">{firstWord}</Text>
        {title.slice(firstWord.length)}
      </Text>
      {action}
    </View>
  );
}
