import { compound, isolation } from "../movement";

const row = compound("back", ["biceps", "traps"]);
const pull = compound("back", ["biceps"]);
const sweep = isolation("back", ["triceps"]);
const extension = isolation("back", ["glutes", "hamstrings"]);
const hinge = compound("back", ["glutes", "traps", "forearms"]);

export const back = [
  row("barbell-row", "Barbell row", "bar", [
    "Hinge until your chest is nearly level, back flat.",
    "Pull to your lower ribs without standing up.",
  ]),
  pull("pull-up", "Pull-up", "assistable", [
    "Start from a full hang, palms facing away.",
    "Drive your elbows down until your chin clears the bar.",
  ]),
  pull("cable-lat-pulldown", "Cable lat pulldown", "cable", [
    "Wedge your thighs under the pad and lean back a little.",
    "Pull the bar to your collarbones.",
  ]),
  row("seated-cable-row", "Seated cable row", "cable", [
    "Sit tall with soft knees.",
    "Pull to your navel, then let your shoulders reach forward.",
  ]),
  row("one-arm-dumbbell-row", "One-arm dumbbell row", "dumbbells", [
    "Brace your free hand on a bench.",
    "Draw the weight towards your hip without twisting.",
  ]),
  row("machine-row", "Machine row", "machine", [
    "Keep your chest on the pad.",
    "Pull your elbows past your ribs and pause.",
  ]),
  pull("chin-up", "Chin-up", "assistable", [
    "Take a shoulder-width grip, palms facing you.",
    "Lift your chest to the bar and lower all the way.",
  ]),
  row("chest-supported-dumbbell-row", "Chest-supported dumbbell row", "dumbbells", [
    "Lie face down on a low incline.",
    "Row without lifting your chest off the bench.",
  ]),
  row("dumbbell-bent-over-row", "Dumbbell bent-over row", "dumbbells", [
    "Push your hips back and let the weights hang.",
    "Row both to your waist with a still torso.",
  ]),
  row("t-bar-row", "T-bar row", "otherBar", [
    "Straddle the bar and hinge with a flat back.",
    "Pull the handle to your stomach.",
  ]),
  row("inverted-row", "Inverted row", "body", [
    "Hang under a low bar with a straight body.",
    "Touch your chest to it on every rep.",
  ]),
  sweep("cable-straight-arm-pulldown", "Cable straight-arm pulldown", "cable", [
    "Lean in with your arms long.",
    "Sweep the bar down to your thighs.",
  ]),
  pull("machine-lat-pulldown", "Machine lat pulldown", "machine", [
    "Set the seat so your arms stretch fully.",
    "Pull your elbows down to your sides.",
  ]),
  pull("neutral-grip-pull-up", "Neutral-grip pull-up", "assistable", [
    "Hang with your palms facing each other.",
    "Pull without kicking or swinging.",
  ]),
  pull("close-grip-lat-pulldown", "Close-grip lat pulldown", "cable", [
    "Use a narrow handle and lift your chest.",
    "Keep your elbows in front as you pull.",
  ]),
  pull("one-arm-lat-pulldown", "One-arm lat pulldown", "cables", [
    "Let the cable lift your shoulder at the top.",
    "Pull your elbow into your hip.",
  ]),
  row("pendlay-row", "Pendlay row", "bar", [
    "Start every rep from the floor.",
    "Pull fast and keep your back level.",
  ]),
  row("machine-iso-lateral-row", "Machine iso-lateral row", "machine", [
    "Load both arms alike and log their total.",
    "Row low with your chest on the pad.",
  ]),
  row("kettlebell-row", "Kettlebell row", "kettlebells", [
    "Stagger your feet and lean on the front thigh.",
    "Row the bell to your back pocket.",
  ]),
  extension("back-extension", "Back extension", "body", [
    "Set the pad just below your hip crease.",
    "Rise to a straight line and no further.",
  ]),
  sweep("machine-pullover", "Machine pullover", "machine", [
    "Line your shoulders up with the pivot.",
    "Push through your elbows, not your hands.",
  ]),
  row("dumbbell-renegade-row", "Dumbbell renegade row", "dumbbells", [
    "Hold a plank on the dumbbells, feet wide.",
    "Row one side while your hips stay square.",
  ]),
  hinge("barbell-rack-pull", "Barbell rack pull", "bar", [
    "Set the pins just below your knees.",
    "Take out the slack, then stand tall.",
  ]),
];
