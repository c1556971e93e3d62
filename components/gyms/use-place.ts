import { NEARBY_METERS, type Area } from "@samebar/core/gyms/area";
import type { City } from "@samebar/core/gyms/contract";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "@/hooks/use-services";
import { locate, type Obstacle } from "./locate";

/** Around a city or, without one, around the member. */
export interface Place extends Area {
  cityName?: string;
}

type Progress =
  | { step: "locating" }
  | { step: "choosing"; obstacle?: Obstacle }
  | { step: "chosen"; place: Place };

/** Where to look for gyms. The position is kept here alone, never in a route or in storage. */
export function usePlace() {
  const { locator } = useServices();
  const [progress, setProgress] = useState<Progress>({ step: "locating" });

  const findMe = useCallback(async () => {
    const attempt: Progress = { step: "locating" };
    setProgress(attempt);
    const located = await locate(locator);
    const outcome: Progress =
      located.status === "found"
        ? { step: "chosen", place: { center: located.position, radiusMeters: NEARBY_METERS } }
        : { step: "choosing", obstacle: located.status };
    // The member may have turned to city search meanwhile.
    setProgress((current) => (current === attempt ? outcome : current));
  }, [locator]);

  useEffect(() => {
    void locator
      .isAllowed()
      .then((allowed) => (allowed ? findMe() : setProgress({ step: "choosing" })));
  }, [locator, findMe]);

  return {
    progress,
    findMe,
    searchByCity: () => setProgress({ step: "choosing" }),
    chooseCity: ({ name, center, radiusMeters }: City) =>
      setProgress({ step: "chosen", place: { cityName: name, center, radiusMeters } }),
  };
}
