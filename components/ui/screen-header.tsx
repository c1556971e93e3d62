import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "./text";

const MARGINS = 40;
const BUTTON_WITH_GAP = 56;
/** On average, in the `title` size. */
const LETTER_WIDTH = 15.5;

/** A title that would not fit on one line, beside `reservedPx` of buttons, is set smaller. */
export function useTitleVariant(title: string, reservedPx: number) {
  const room = useWindowDimensions().width - MARGINS - reservedPx;
  return title.length * LETTER_WIDTH > room ? "heading" : "title";
}

interface ScreenHeaderProps {
  title: string;
  backButton?: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ title, backButton, action }: ScreenHeaderProps) {
  const [firstWord = ""] = title.split(" ");
  const buttons = [backButton, action].filter(Boolean).length;
  const variant = useTitleVariant(title, buttons * BUTTON_WITH_GAP);
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-5 pb-2 pt-4">
      {backButton}
      <Text
        level={title ? 1 : undefined}
        variant={variant}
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
