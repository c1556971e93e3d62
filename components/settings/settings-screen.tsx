import { formatWeight } from "@samebar/core/weights/format";
import Bell from "lucide-react-native/icons/bell";
import Database from "lucide-react-native/icons/database";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import KeyRound from "lucide-react-native/icons/key-round";
import Moon from "lucide-react-native/icons/moon";
import Shield from "lucide-react-native/icons/shield";
import { router } from "expo-router";
import { useState } from "react";
import { RackSheet } from "@/components/account/rack-sheet";
import { SignOutSheet } from "@/components/auth/sign-out-sheet";
import { PermissionNotice } from "@/components/notifications/permission-notice";
import { PlanSection } from "@/components/plans/plan-section";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { useMe } from "@/data/provider";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import { ProfileCard } from "./profile-card";
import { LinkRow, PreferenceRow, RowGroup } from "./rows";

const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function SettingsScreen() {
  const { openExactTimingSettings } = useServices().alerts;
  const theme = useTheme();

  return (
    <Screen title="Settings">
      <ProfileCard />
      <PlanSection />
      <RowGroup title="Training" icon={Dumbbell}>
        <RackRow />
        <LinkRow
          title="Strength profile"
          subtitle="The 1RMs that your targets come from"
          href="/strength"
        />
        <LinkRow title="Your exercises" href="/settings/exercises" />
        <PreferenceRow
          preference="warmUpSets"
          title="Warm-up sets"
          subtitle="Ramp up to your working weight"
        />
      </RowGroup>
      <Card title="Appearance" icon={Moon}>
        <Segmented
          label="Theme"
          hideLabel
          options={THEMES}
          value={theme.preference}
          onChange={theme.setPreference}
        />
      </Card>
      <RowGroup title="Notifications" icon={Bell} notice={<PermissionNotice />}>
        <PreferenceRow preference="notifyRecords" title="New PRs" />
        <PreferenceRow preference="notifyInvites" title="Crew invites" />
        <PreferenceRow preference="notifySessions" title="Sessions starting" />
        <PreferenceRow
          preference="recapOptIn"
          title="Weekly recap e-mail"
          subtitle="Your sessions, volume and PRs, on Mondays"
        />
        {openExactTimingSettings && (
          <ListRow
            title="On-time rest alerts"
            subtitle="Allow “Alarms & reminders”, or Android may ring late"
            onPress={() => void openExactTimingSettings()}
          />
        )}
      </RowGroup>
      <RowGroup title="Privacy" icon={Shield}>
        <PreferenceRow
          preference="findableByName"
          title="Name search"
          subtitle="Others can find you, to invite you"
        />
        <LinkRow title="Blocked people" href="/settings/blocked" />
        <LinkRow title="What we store and who sees it" href="/settings/privacy" />
      </RowGroup>
      <RowGroup title="Your data" icon={Database}>
        <LinkRow title="Import from another app" href="/import" />
        <LinkRow title="Export your data" href="/settings/export" />
      </RowGroup>
      <RowGroup title="Account" icon={KeyRound}>
        <LinkRow title="Passkeys" href="/settings/passkeys" />
        <LinkRow title="Signed-in devices" href="/settings/devices" />
        <SignOutRow />
        <LinkRow title="Delete account" tone="danger" href="/settings/delete" />
      </RowGroup>
      <Button
        label="Credits and licences"
        variant="ghost"
        tone="muted"
        size="sm"
        onPress={() => router.push("/settings/credits")}
      />
    </Screen>
  );
}

function RackRow() {
  const { unit, barKg, minPlateKg } = useMe();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        title="Units, bar and plates"
        subtitle={`${formatWeight(barKg, unit)} bar · plates from ${formatWeight(minPlateKg, unit)}`}
        value={unit}
        onPress={() => setEditing(true)}
      />
      {editing && <RackSheet onClose={() => setEditing(false)} />}
    </>
  );
}

function SignOutRow() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow title="Sign out" chevron={false} onPress={() => setAsking(true)} />
      <SignOutSheet open={asking} onClose={() => setAsking(false)} />
    </>
  );
}
