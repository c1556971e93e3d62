import { compound, isolation } from "../movement";

const extension = isolation("triceps", []);
const press = compound("triceps", ["chest", "shoulders"]);

export const triceps = [
  extension("cable-triceps-pushdown", "Cable triceps pushdown", "cable", [
    "Pin your elbows to your ribs.",
    "Push to straight arms and let the bar rise slowly.",
  ]),
  extension(
    "dumbbell-overhead-triceps-extension",
    "Dumbbell overhead triceps extension",
    "dumbbell",
    [
      "Hold one dumbbell overhead in both hands.",
      "Lower it behind your neck with elbows pointing up.",
    ],
  ),
  extension("ez-bar-skull-crusher", "EZ-bar skull crusher", "otherBar", [
    "Tilt your upper arms slightly back.",
    "Lower the bar just past your forehead.",
  ]),
  press("triceps-dip", "Triceps dip", "assistable", [
    "Stay upright with your elbows close.",
    "Lower to a right angle and lock out.",
  ]),
  press("barbell-close-grip-bench-press", "Barbell close-grip bench press", "bar", [
    "Grip at shoulder width.",
    "Brush your ribs with your elbows on the way down.",
  ]),
  extension("cable-rope-pushdown", "Cable rope pushdown", "cable", [
    "Lean in a little with still elbows.",
    "Spread the rope at the bottom.",
  ]),
  extension("cable-overhead-triceps-extension", "Cable overhead triceps extension", "cable", [
    "Face away from the pulley in a split stance.",
    "Stretch fully, then straighten your arms.",
  ]),
  extension("dumbbell-skull-crusher", "Dumbbell skull crusher", "dumbbells", [
    "Lie flat with your palms facing.",
    "Lower the weights beside your ears.",
  ]),
  press("diamond-push-up", "Diamond push-up", "body", [
    "Put your hands together under your chest.",
    "Send your elbows back, not out.",
  ]),
  extension("machine-triceps-extension", "Machine triceps extension", "machine", [
    "Rest your elbows in line with the pivot.",
    "Straighten fully without lifting them.",
  ]),
  press("machine-dip", "Machine dip", "machine", [
    "Sit tall with the handles by your ribs.",
    "Press down and keep your shoulders low.",
  ]),
  press("bench-dip", "Bench dip", "body", [
    "Keep your back close to the bench.",
    "Stop when your elbows reach a right angle.",
  ]),
  extension("dumbbell-triceps-kickback", "Dumbbell triceps kickback", "dumbbells", [
    "Hold your upper arm level with the floor.",
    "Straighten it and pause.",
  ]),
  press("dumbbell-close-grip-press", "Dumbbell close-grip press", "dumbbells", [
    "Lie flat and squeeze the dumbbells together.",
    "Lower them to your breastbone with elbows tucked.",
  ]),
  extension("barbell-skull-crusher", "Barbell skull crusher", "bar", [
    "Take a narrow grip over your shoulders.",
    "Bend only your elbows and keep them in.",
  ]),
  extension("one-arm-cable-pushdown", "One-arm cable pushdown", "cables", [
    "Stand square to a high pulley.",
    "Straighten your arm without rolling the shoulder.",
  ]),
  extension("bodyweight-triceps-extension", "Bodyweight triceps extension", "body", [
    "Lean on a low bar with a straight body.",
    "Bend your elbows until your head dips under it.",
  ]),
];
