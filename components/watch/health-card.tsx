import { useMutation } from "@tanstack/react-query";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useStore } from "zustand";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import type { HealthAccess } from "@/data/watch/health-access";
import type { HealthStore } from "@/platform/watch";

export function HealthCard({ access, store }: { access: HealthAccess; store: HealthStore }) {
  const allowed = useStore(access.allowed);
  const choice = useMutation({
    mutationFn: access.choose,
    onError: () => toast.error(`Couldn't reach ${store.name}. Try again.`),
  });
  const wasRefused = choice.isSuccess && choice.variables && !allowed;

  return (
    <Card title="Heart rate and workouts" icon={HeartPulse}>
      <Text tone="muted">
        {`Your watch's heart rate shows while you lift and is kept with each set. Finished workouts are saved to ${store.name}.`}
      </Text>
      <SwitchRow
        title={`Use ${store.name}`}
        subtitle="Your crew never sees your heart rate"
        value={choice.isPending ? choice.variables : allowed}
        onChange={(isOn) => choice.mutate(isOn)}
      />
      {wasRefused && (
        <Notice tone="warning" title="Samebar has no permission" message={store.howToAllow} />
      )}
    </Card>
  );
}
