import { PrivacyFacts } from "@/components/account/privacy-facts";
import { Screen } from "@/components/ui/screen";

export function PrivacyScreen() {
  return (
    <Screen title="Your privacy" back="/settings">
      <PrivacyFacts />
    </Screen>
  );
}
