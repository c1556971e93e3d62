import { DELETION_CONSEQUENCES } from "@samebar/core/deletion/consequences";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { useAccount, useAuth, useMe } from "@/data/provider";
import { useServices } from "@/hooks/use-services";

export function DeletionScreen() {
  const { files } = useServices();
  const { deleteAccount } = useAuth();
  const account = useAccount();
  const { email } = useMe();
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      files.discardShared();
      toast.success("Your account is deleted");
    },
    onError: toast.error,
  });

  return (
    <Screen
      title="Delete account"
      back="/settings"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          size="lg"
          onPress={() => setAsking(true)}
        />
      }
    >
      <Card title="What goes" icon={Trash}>
        <Text tone="muted">{DELETION_CONSEQUENCES.data}</Text>
        <Button
          label="Export my data first"
          variant="secondary"
          onPress={() => router.navigate("/settings/export")}
        />
      </Card>
      <Card title="What stays" icon={Users}>
        <Text tone="muted">{DELETION_CONSEQUENCES.crews}</Text>
      </Card>
      <Card title="If you pay for Pro" icon={CreditCard}>
        <Text tone="muted">{DELETION_CONSEQUENCES.subscription}</Text>
      </Card>
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title="Delete for good?"
        message={`The account of ${email} and everything in it will be gone. This can't be undone.`}
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        destructive
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(account)}
      />
    </Screen>
  );
}
