import type { HealthWorkout } from "@samebar/core/watch/health";
import type { Permission } from "@/platform/alerts";
import type { HealthStore, Watch } from "@/platform/watch";
import { systemKey } from "../storage";
import { radioOf } from "./radio";

const PERMISSION_KEY = systemKey("health-permission");
const WORKOUTS_KEY = systemKey("health-workouts");

const answer = () => localStorage.getItem(PERMISSION_KEY) as Permission | null;

/** It grants permission when asked, unless a refusal has been put in localStorage. */
const health: HealthStore = {
  name: "Health",
  howToAllow: "Allow Samebar in your phone's health settings.",
  permission: () => Promise.resolve(answer() ?? "undetermined"),
  requestPermission() {
    localStorage.setItem(PERMISSION_KEY, answer() ?? "granted");
    return health.permission();
  },
  saveWorkout(workout) {
    const saved = JSON.parse(localStorage.getItem(WORKOUTS_KEY) ?? "[]") as HealthWorkout[];
    const others = saved.filter(({ id }) => id !== workout.id);
    localStorage.setItem(WORKOUTS_KEY, JSON.stringify([...others, workout]));
    return Promise.resolve();
  },
};

const { stateKey, memoryKey, messages } = radioOf(window.name);

export const watch: Watch = {
  status: () => Promise.resolve(localStorage.getItem(memoryKey) ? "ready" : "no-watch"),
  show: (state) => new Promise((resolve) => resolve(localStorage.setItem(stateKey, state))),
  onMessage(listener) {
    const hear = ({ data }: MessageEvent<string>) => listener(data);
    messages.addEventListener("message", hear);
    return () => messages.removeEventListener("message", hear);
  },
  health,
};
