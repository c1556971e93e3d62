import { recordMessage } from "@samebar/core/records/describe";
import { sessionRecords } from "@samebar/core/records/session-records";
import { setKey, type LoggedSet } from "@samebar/core/session/set";
import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { toast } from "@/components/ui/toast";
import { perAccount } from "@/data/account";
import { useAccount, useMe } from "@/data/provider";
import { useLifts } from "@/data/records/lifts";
import { useServices } from "@/hooks/use-services";
import { throwConfetti } from "./confetti";

/** Sets from before the app was opened have had their moment. */
const celebratedBy = perAccount(({ services }) => ({
  since: services.clock.now(),
  sets: new Set<string>(),
}));

/** Celebrates each record among my sets of an open session once, offline too, and returns them. */
export function useRecordCelebration(mySets: readonly LoggedSet[]): LoggedSet[] {
  const { alerts, device, notifier } = useServices();
  const { unit, bodyweightKg, notifyRecords } = useMe();
  const celebrated = celebratedBy(useAccount());
  const { data: lifts } = useLifts();
  const found = useMemo(
    () => (lifts ? sessionRecords(mySets, lifts, bodyweightKg) : []),
    [mySets, lifts, bodyweightKg],
  );

  useEffect(() => {
    for (const record of found) {
      const id = `${setKey(record.set)}@${record.set.doneAt}`;
      if (record.set.editedAt < celebrated.since || celebrated.sets.has(id)) continue;
      celebrated.sets.add(id);

      const message = recordMessage(record, record.exercise, unit);
      toast.record(message.title, { detail: message.body });
      device.haptic("strong");
      throwConfetti();
      // A set from the watch, while the phone is in a pocket and no push will come.
      if (AppState.currentState !== "active" && notifyRecords && !notifier) {
        void alerts.schedule({ id, channel: "records", ...message });
      }
    }
  }, [found, celebrated, unit, notifyRecords, alerts, device, notifier]);

  return useMemo(() => found.map(({ set }) => set), [found]);
}
