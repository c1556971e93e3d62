import { gymsApi, type GymDetail } from "@samebar/core/gyms/contract";
import House from "lucide-react-native/icons/house";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Notice } from "@/components/ui/notice";
import { toast } from "@/components/ui/toast";
import { useAction } from "@/data/requests";
import { useMyGym } from "../my-gym-card";

export function MyGymButton({ gym }: { gym: GymDetail }) {
  const current = useMyGym();
  const [asking, setAsking] = useState(false);
  const onError = (error: Error) => toast.error(error);
  const choose = useAction(gymsApi.choose, { onError, onSuccess: () => setAsking(false) });
  const clear = useAction(gymsApi.clear, {
    onError,
    onSuccess: () => toast.success("Your name is off this gym"),
  });

  if (gym.isMine) {
    return (
      <Button
        label="No longer my gym"
        variant="secondary"
        size="lg"
        loading={clear.isPending}
        onPress={() => clear.mutate()}
      />
    );
  }
  return (
    <>
      <Button label="Make it my gym" icon={House} size="lg" onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title="Make it your gym?"
        message="Any member who opens this gym will see your name there, and can invite you to a crew. They see nothing else of you."
        confirmLabel="Show my name here"
        loading={choose.isPending}
        onConfirm={() => choose.mutate({ body: { gymId: gym.id } })}
      >
        {current && current.id !== gym.id && <Notice message={`This replaces ${current.name}.`} />}
      </ConfirmSheet>
    </>
  );
}
