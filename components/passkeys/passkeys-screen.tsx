import { passkeysApi, type Passkey } from "@samebar/core/passkeys/contract";
import KeyRound from "lucide-react-native/icons/key-round";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { List, ListRow } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { toast } from "@/components/ui/toast";
import { useAction, useRead } from "@/data/requests";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { formatAgo, formatDate } from "@/lib/dates";
import { useAddPasskey } from "./use-passkey-prompts";

export function PasskeysScreen() {
  const canAdd = useServices().passkeys.isSupported();
  const mine = useRead(passkeysApi.mine);
  const add = useAddPasskey();

  return (
    <Screen
      title="Passkeys"
      subtitle="Sign in with your face, fingerprint or screen lock. An e-mail code always works too."
      back="/settings"
      footer={
        canAdd && (
          <Button
            label="Add a passkey"
            size="lg"
            icon={Plus}
            loading={add.isPending}
            onPress={() => add.mutate()}
          />
        )
      }
    >
      {!canAdd && <Notice message="This device can't make passkeys." />}
      <Loaded query={mine}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title="No passkeys yet"
              message="With one, there is no address to type and no code to wait for."
            />
          ) : (
            <Card className="py-1">
              <List>
                {passkeys.map((passkey) => (
                  <PasskeyRow key={passkey.id} {...passkey} />
                ))}
              </List>
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}

function PasskeyRow({ id, name, createdAt, lastUsedAt }: Passkey) {
  const now = useNow();
  const [asking, setAsking] = useState(false);
  const remove = useAction(passkeysApi.remove, { onError: toast.error });
  const lastUse = lastUsedAt === null ? "not used yet" : `used ${formatAgo(lastUsedAt, now)}`;
  return (
    <>
      <ListRow
        icon={KeyRound}
        title={name}
        subtitle={`Added ${formatDate(createdAt)} · ${lastUse}`}
        trailing={
          <IconButton
            icon={Trash}
            label={`Remove the passkey from ${name}`}
            tone="muted"
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title="Remove this passkey?"
        message={`The passkey from ${name} will no longer sign you in. Devices that are signed in stay so.`}
        confirmLabel="Remove passkey"
        destructive
        loading={remove.isPending}
        onConfirm={() => remove.mutate({ params: { passkeyId: id } })}
      />
    </>
  );
}
