import { Stack } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useState } from "react";
import { useAndroidBack } from "@/hooks/use-android-back";
import { ConfirmSheet } from "./confirm-sheet";
import { IconButton } from "./icon-button";

interface BackButtonProps {
  onBack: () => void;
  /** It then asks first. iOS's swipe can't ask, so it is switched off. */
  hasUnsavedText: boolean;
}

export function BackButton({ onBack, hasUnsavedText }: BackButtonProps) {
  const [asking, setAsking] = useState(false);
  const back = () => (hasUnsavedText ? setAsking(true) : onBack());
  useAndroidBack(back);

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !hasUnsavedText }} />
      <IconButton icon={ArrowLeft} label="Back" variant="secondary" onPress={back} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title="Discard what you typed?"
        message="It hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={onBack}
      />
    </>
  );
}
