import { router } from "expo-router";
import { Button } from "@/components/ui/button";

export function ImportLink() {
  return (
    <Button
      label="Import from another app"
      variant="link"
      onPress={() => router.navigate("/import")}
    />
  );
}
