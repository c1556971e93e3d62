import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import SearchX from "lucide-react-native/icons/search-x";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ImportLink } from "../import-link";

export function NoSessions({ onClearFilters }: { onClearFilters?: () => void }) {
  return onClearFilters ? (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="No sessions match"
      message="Try other dates, or fewer filters."
      action={<Button label="Show all sessions" variant="secondary" onPress={onClearFilters} />}
    />
  ) : (
    <EmptyState
      icon={CalendarDays}
      title="No sessions yet"
      message="Train with your crew, and every set you log is kept here."
      className="pt-24"
      action={
        <>
          <Button label="Go to Home" onPress={() => router.navigate("/")} />
          <ImportLink />
        </>
      }
    />
  );
}
