import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Text } from "./text";

/** A longer title, such as a name, is set smaller so that it fits two lines. */
const LONGEST_LARGE_TITLE = 18;

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps) {
  const [firstWord = ""] = title.split(" ");
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-5 pb-2 pt-4">
      {onBack && <IconButton icon={ArrowLeft} label="Back" variant="secondary" onPress={onBack} />}
      <Text
        level={title ? 1 : undefined}
        variant={title.length > LONGEST_LARGE_TITLE ? "heading" : "title"}
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
        className="flex-1 font-extrabold"
      >
        <Text tone="accent">{firstWord}</Text>
        {title.slice(firstWord.length)}
      </Text>
      {action}
    </View>
  );
}
