import { compound, isolation } from "../movement";

const deadlift = compound("hamstrings", ["glutes", "back", "traps"]);
const hinge = compound("hamstrings", ["glutes", "back"]);
const curl = isolation("hamstrings", ["calves"]);
const bridge = isolation("hamstrings", ["glutes"]);

export const hamstrings = [
  deadlift("barbell-deadlift", "Barbell deadlift", "bar", [
    "Start with the bar over mid-foot and your back flat.",
    "Take out the slack, then push the floor away.",
    "Finish tall without leaning back.",
  ]),
  hinge("barbell-romanian-deadlift", "Barbell Romanian deadlift", "bar", [
    "Push your hips back with soft knees.",
    "Slide the bar down until your hamstrings stop you.",
  ]),
  curl("seated-leg-curl", "Seated leg curl", "machine", [
    "Clamp the thigh pad down firmly.",
    "Pull your heels under the seat.",
  ]),
  curl("lying-leg-curl", "Lying leg curl", "machine", [
    "Keep your hips pressed into the bench.",
    "Curl all the way and lower slowly.",
  ]),
  hinge("dumbbell-romanian-deadlift", "Dumbbell Romanian deadlift", "dumbbells", [
    "Keep the weights against your legs.",
    "Hinge until your back wants to round, then stand.",
  ]),
  hinge("barbell-stiff-leg-deadlift", "Barbell stiff-leg deadlift", "bar", [
    "Keep your knees almost straight.",
    "Lower from the hips with a long spine.",
  ]),
  hinge("barbell-good-morning", "Barbell good morning", "bar", [
    "Hold the bar tight on your upper back.",
    "Bow by sending your hips behind you.",
  ]),
  hinge(
    "dumbbell-single-leg-romanian-deadlift",
    "Dumbbell single-leg Romanian deadlift",
    "dumbbells",
    ["Reach your free leg straight back.", "Keep both hips facing the floor."],
  ),
  curl("standing-leg-curl", "Standing leg curl", "machine", [
    "Press your thigh into the pad.",
    "Lift your heel without arching your back.",
  ]),
  bridge("sliding-leg-curl", "Sliding leg curl", "body", [
    "Bridge up with your heels on sliders or a towel.",
    "Slide out and back with your hips high.",
  ]),
  bridge("nordic-curl", "Nordic curl", "body", [
    "Anchor your ankles and kneel tall.",
    "Fall as slowly as you can and catch yourself.",
  ]),
  hinge("single-leg-romanian-deadlift", "Single-leg Romanian deadlift", "body", [
    "Balance on one soft knee.",
    "Tip forward in one line from head to heel.",
  ]),
  hinge("kettlebell-romanian-deadlift", "Kettlebell Romanian deadlift", "kettlebell", [
    "Hold the bell in both hands.",
    "Lower it between your feet with your hips high.",
  ]),
  deadlift("dumbbell-deadlift", "Dumbbell deadlift", "dumbbells", [
    "Start with the weights beside your shins.",
    "Stand up with hips and chest together.",
  ]),
  curl("dumbbell-leg-curl", "Dumbbell leg curl", "dumbbell", [
    "Lie face down with a dumbbell between your feet.",
    "Curl slowly and stop short of upright.",
  ]),
  bridge("glute-ham-raise", "Glute-ham raise", "body", [
    "Set your knees just behind the pad.",
    "Pull yourself up with straight hips.",
  ]),
];
