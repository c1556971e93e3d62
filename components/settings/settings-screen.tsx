import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Database from "lucide-react-native/icons/database";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import Moon from "lucide-react-native/icons/moon";
import Search from "lucide-react-native/icons/search";
import Share from "lucide-react-native/icons/share";
import Shield from "lucide-react-native/icons/shield";
import { PlanSection } from "@/components/plans/plan-section";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { useTheme } from "@/hooks/use-theme";
import { AccountGroup } from "./account-group";
import { NotificationsGroup } from "./notifications-group";
import { ProfileCard } from "./profile-card";
import { LinkRow, PreferenceRow, RowGroup } from "./rows";
import { TrainingGroup } from "./training-group";

const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function SettingsScreen() {
  const theme = useTheme();

  return (
    <Screen title="Settings">
      <ProfileCard />
      <PlanSection />
      <TrainingGroup />
      <Card title="Appearance" icon={Moon}>
        <Segmented
          label="Theme"
          hideLabel
          options={THEMES}
          value={theme.preference}
          onChange={theme.setPreference}
        />
      </Card>
      <NotificationsGroup />
      <RowGroup title="Privacy" icon={Shield}>
        <PreferenceRow
          preference="findableByName"
          icon={Search}
          title="Name search"
          subtitle="Lets others invite you"
        />
        <LinkRow icon={Ban} title="Blocked people" href="/settings/blocked" />
        <LinkRow
          icon={Eye}
          title="What we store"
          subtitle="And who sees it"
          href="/settings/privacy"
        />
      </RowGroup>
      <RowGroup title="Your data" icon={Database}>
        <LinkRow icon={Download} title="Import from another app" href="/import" />
        <LinkRow icon={Share} title="Export your data" href="/settings/export" />
      </RowGroup>
      <AccountGroup />
      <Button
        label="Credits and licences"
        variant="ghost"
        tone="muted"
        size="sm"
        onPress={() => router.navigate("/settings/credits")}
      />
    </Screen>
  );
}
