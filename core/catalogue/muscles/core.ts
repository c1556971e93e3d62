import { isolation } from "../movement";

const crunch = isolation("core", []);
const hang = isolation("core", ["forearms"]);
const brace = isolation("core", ["shoulders"]);

export const core = [
  hang("hanging-leg-raise", "Hanging leg raise", "body", [
    "Start from a still hang.",
    "Curl your pelvis up as your legs rise.",
  ]),
  crunch("cable-crunch", "Cable crunch", "cable", [
    "Kneel with the rope beside your head.",
    "Round your ribs towards your hips.",
  ]),
  brace("ab-wheel-rollout", "Ab wheel rollout", "body", [
    "Tuck your hips and brace.",
    "Roll only as far as your back stays flat.",
  ]),
  crunch("machine-crunch", "Machine crunch", "machine", [
    "Hold the handles lightly.",
    "Breathe out as you curl forward.",
  ]),
  crunch("crunch", "Crunch", "body", [
    "Keep your lower back on the floor.",
    "Lift your shoulder blades without pulling your neck.",
  ]),
  crunch("dumbbell-russian-twist", "Dumbbell Russian twist", "dumbbell", [
    "Lean back with a long spine.",
    "Turn your chest, not just your arms.",
  ]),
  crunch("captains-chair-leg-raise", "Captain's chair leg raise", "body", [
    "Press your forearms down and your back into the pad.",
    "Lift your legs past level without swinging.",
  ]),
  hang("hanging-knee-raise", "Hanging knee raise", "body", [
    "Draw your knees towards your chest.",
    "Lower slowly enough to stop the swing.",
  ]),
  crunch("lying-leg-raise", "Lying leg raise", "body", [
    "Press your lower back into the floor.",
    "Stop your heels just above it.",
  ]),
  brace("cable-woodchop", "Cable woodchop", "cable", [
    "Stand side-on with long arms.",
    "Turn from your trunk and pivot the back foot.",
  ]),
  brace("cable-pallof-press", "Cable Pallof press", "cable", [
    "Hold the handle at your chest, side-on to the stack.",
    "Press out and refuse to twist.",
  ]),
  crunch("dumbbell-side-bend", "Dumbbell side bend", "dumbbell", [
    "Hold one dumbbell at your side.",
    "Bend straight sideways, then stand tall.",
  ]),
  crunch("sit-up", "Sit-up", "body", [
    "Bend your knees and cross your arms.",
    "Roll up and down one segment at a time.",
  ]),
  crunch("decline-sit-up", "Decline sit-up", "body", [
    "Hook your feet and tuck your chin.",
    "Stop just before your back meets the bench.",
  ]),
  crunch("bicycle-crunch", "Bicycle crunch", "body", [
    "Bring each shoulder towards the opposite knee.",
    "Straighten the other leg fully.",
  ]),
  crunch("dumbbell-crunch", "Dumbbell crunch", "dumbbell", [
    "Hold the weight high on your chest.",
    "Curl up, pause and lower slowly.",
  ]),
  brace("dumbbell-woodchop", "Dumbbell woodchop", "dumbbell", [
    "Start with the weight outside one knee.",
    "Sweep it over the opposite shoulder.",
  ]),
  brace("kettlebell-windmill", "Kettlebell windmill", "kettlebell", [
    "Lock the bell overhead and watch it.",
    "Push your hip out and reach for the floor.",
  ]),
];
