import type { Services } from "@/platform/services";
import { createLocalBilling } from "./billing";
import { createLocalNotifier } from "./notifier";

/** Adds the local `Billing` and `Notifier` to an entry's services. */
export const withLocalServices = (services: Services): Services => ({
  ...services,
  billing: createLocalBilling(services),
  notifier: createLocalNotifier(services),
});
