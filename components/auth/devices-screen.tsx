import { authApi, type SignedInDevice } from "@samebar/core/auth/contract";
import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { List, ListRow } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { toast } from "@/components/ui/toast";
import { useAction, useRead } from "@/data/requests";
import { useNow } from "@/hooks/use-now";
import { formatAgo, formatDate } from "@/lib/dates";
import { SignOutSheet } from "./sign-out-sheet";

export function DevicesScreen() {
  const signedIn = useRead(authApi.devices);
  const [asking, setAsking] = useState(false);
  return (
    <Screen
      title="Signed-in devices"
      subtitle="Sign out any that you don't recognise."
      back="/settings"
      footer={
        <Button
          label="Sign out everywhere"
          variant="secondary"
          tone="danger"
          size="lg"
          onPress={() => setAsking(true)}
        />
      }
    >
      <Loaded query={signedIn}>
        {(devices) => (
          <Card className="py-1">
            <List>
              {devices.map((device) => (
                <DeviceRow key={device.id} {...device} />
              ))}
            </List>
          </Card>
        )}
      </Loaded>
      <SignOutSheet everywhere open={asking} onClose={() => setAsking(false)} />
    </Screen>
  );
}

function DeviceRow({ id, name, createdAt, lastSeenAt, isThisDevice }: SignedInDevice) {
  const now = useNow();
  const signOut = useAction(authApi.signOutDevice, {
    onSuccess: () => toast.success(`${name} is signed out`),
    onError: toast.error,
  });
  const since = `Since ${formatDate(createdAt)}`;

  if (isThisDevice)
    return (
      <ListRow
        icon={Smartphone}
        title={name}
        subtitle={since}
        value={<Badge label="This device" tone="success" />}
      />
    );
  return (
    <ListRow
      icon={Smartphone}
      title={name}
      subtitle={`${since} · active ${formatAgo(lastSeenAt, now)}`}
      trailing={
        <IconButton
          icon={LogOut}
          label={`Sign out ${name}`}
          variant="secondary"
          loading={signOut.isPending}
          onPress={() => signOut.mutate({ params: { deviceId: id } })}
        />
      }
    />
  );
}
