import { isolation } from "../movement";

const wrist = isolation("forearms", []);
const curl = isolation("forearms", ["biceps"]);
const push = isolation("forearms", ["chest", "triceps"]);

export const forearms = [
  wrist("dumbbell-wrist-curl", "Dumbbell wrist curl", "dumbbells", [
    "Rest your forearms on your thighs, palms up.",
    "Move only your wrists.",
  ]),
  curl("ez-bar-reverse-curl", "EZ-bar reverse curl", "otherBar", [
    "Grip with your palms down.",
    "Keep your knuckles in line with your forearms.",
  ]),
  wrist("barbell-wrist-curl", "Barbell wrist curl", "bar", [
    "Lay your forearms along a bench.",
    "Let the bar roll to your fingers, then curl it back.",
  ]),
  wrist("dumbbell-reverse-wrist-curl", "Dumbbell reverse wrist curl", "dumbbells", [
    "Support your forearms, palms down.",
    "Lift your knuckles as high as they go.",
  ]),
  curl("dumbbell-reverse-curl", "Dumbbell reverse curl", "dumbbells", [
    "Keep your palms down throughout.",
    "Don't let your wrists droop.",
  ]),
  curl("zottman-curl", "Zottman curl", "dumbbells", [
    "Curl with your palms up.",
    "Turn them down and lower slowly.",
  ]),
  curl("cable-reverse-curl", "Cable reverse curl", "cable", [
    "Take an overhand grip on a low pulley.",
    "Curl with your elbows fixed.",
  ]),
  wrist("cable-wrist-curl", "Cable wrist curl", "cable", [
    "Kneel with your forearms over a bench.",
    "Pause at the top of each curl.",
  ]),
  wrist("bodyweight-wrist-curl", "Bodyweight wrist curl", "body", [
    "Lean back from a low bar with straight arms.",
    "Roll your knuckles over it to draw yourself in.",
  ]),
  curl("towel-row", "Towel row", "body", [
    "Loop two towels over a low bar and lean back.",
    "Crush them as you row.",
  ]),
  push("fingertip-push-up", "Fingertip push-up", "body", [
    "Start on your knees with your fingers spread.",
    "Keep every finger joint arched.",
  ]),
  wrist("palm-raise", "Palm raise", "body", [
    "Kneel with your hands flat under your shoulders.",
    "Lift your palms while your fingers stay down.",
  ]),
];
