import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import Mail from "lucide-react-native/icons/mail";
import Play from "lucide-react-native/icons/play";
import Trophy from "lucide-react-native/icons/trophy";
import UserPlus from "lucide-react-native/icons/user-plus";
import { PermissionNotice } from "@/components/notifications/permission-notice";
import { ListRow } from "@/components/ui/list-row";
import { toast } from "@/components/ui/toast";
import { useServices } from "@/hooks/use-services";
import { PreferenceRow, RowGroup } from "./rows";

export function NotificationsGroup() {
  const { openExactTimingSettings } = useServices().alerts;
  return (
    <RowGroup title="Notifications" icon={Bell} notice={<PermissionNotice />}>
      <PreferenceRow preference="notifyRecords" icon={Trophy} title="New PRs" />
      <PreferenceRow preference="notifyInvites" icon={UserPlus} title="Crew invites" />
      <PreferenceRow preference="notifySessions" icon={Play} title="Sessions starting" />
      <PreferenceRow
        preference="recapOptIn"
        icon={Mail}
        title="Weekly recap e-mail"
        subtitle="Every Monday"
      />
      {openExactTimingSettings && (
        <ListRow
          icon={AlarmClock}
          title="On-time rest alerts"
          subtitle="Allow “Alarms & reminders”, or Android may ring late"
          onPress={() => void openExactTimingSettings().catch(toast.error)}
        />
      )}
    </RowGroup>
  );
}
