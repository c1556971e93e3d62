import { createContext, use } from "react";
import type { Services } from "@/platform/services";

export const ServicesContext = createContext<Services | null>(null);

/** The services that the entry point handed in. They stay the same while the app runs. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs a ServicesContext above it.");
  return services;
}
