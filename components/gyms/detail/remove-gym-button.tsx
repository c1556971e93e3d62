import { gymsApi, type GymDetail } from "@samebar/core/gyms/contract";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { toast } from "@/components/ui/toast";
import { useAction } from "@/data/requests";
import { goBack } from "@/lib/go-back";

export function RemoveGymButton({ gym }: { gym: GymDetail }) {
  const [asking, setAsking] = useState(false);
  const remove = useAction(gymsApi.remove, {
    onSuccess: () => goBack("/gyms"),
    onError: (error) => toast.error(error),
  });
  return (
    <>
      <IconButton icon={Trash} label="Remove this gym" onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={`Remove ${gym.name}?`}
        message="You added it, and nobody else has made it their gym."
        confirmLabel="Remove"
        destructive
        loading={remove.isPending}
        onConfirm={() => remove.mutate({ params: { gymId: gym.id } })}
      />
    </>
  );
}
