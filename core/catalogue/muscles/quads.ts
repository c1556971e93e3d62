import { compound, isolation } from "../movement";

const squat = compound("quads", ["glutes", "core"]);
const press = compound("quads", ["glutes"]);
const lunge = compound("quads", ["glutes", "hamstrings"]);
const extension = isolation("quads", []);

export const quads = [
  squat("barbell-back-squat", "Barbell back squat", "bar", [
    "Breathe in and brace before you descend.",
    "Sit between your heels, knees following your toes.",
    "Drive up through the whole foot.",
  ]),
  press("leg-press", "Leg press", "machine", [
    "Lower as far as your hips stay on the seat.",
    "Press without snapping your knees straight.",
  ]),
  extension("leg-extension", "Leg extension", "machine", [
    "Line your knees up with the pivot.",
    "Pause at the top and lower slowly.",
  ]),
  lunge("dumbbell-bulgarian-split-squat", "Dumbbell Bulgarian split squat", "dumbbells", [
    "Rest your back foot on a bench.",
    "Drop straight down over the front leg.",
  ]),
  squat("barbell-front-squat", "Barbell front squat", "bar", [
    "Rest the bar on your shoulders, elbows high.",
    "Stay upright all the way down.",
  ]),
  press("hack-squat", "Hack squat", "machine", [
    "Keep your back flat on the pad.",
    "Sink deep with your heels down.",
  ]),
  squat("dumbbell-goblet-squat", "Dumbbell goblet squat", "dumbbell", [
    "Hold the dumbbell against your chest.",
    "Squat until your elbows pass your knees.",
  ]),
  lunge("dumbbell-lunge", "Dumbbell lunge", "dumbbells", [
    "Step far enough to keep your front heel down.",
    "Push back to standing in one move.",
  ]),
  squat("smith-machine-squat", "Smith machine squat", "machine", [
    "Stand with your feet slightly ahead of the bar.",
    "Set the stops just below your deepest point.",
  ]),
  lunge("dumbbell-walking-lunge", "Dumbbell walking lunge", "dumbbells", [
    "Walk on two rails, not a tightrope.",
    "Brush the floor with your back knee.",
  ]),
  squat("bodyweight-squat", "Bodyweight squat", "body", [
    "Reach your arms forward for balance.",
    "Go as deep as your heels stay down.",
  ]),
  press("single-leg-press", "Single-leg press", "machine", [
    "Put one foot in line with its hip.",
    "Keep your pelvis level as you press.",
  ]),
  extension("single-leg-extension", "Single-leg extension", "machine", [
    "Hold the handles to stay in the seat.",
    "Start with your weaker leg.",
  ]),
  squat("kettlebell-goblet-squat", "Kettlebell goblet squat", "kettlebell", [
    "Hold the bell by its horns.",
    "Keep your chest behind it as you squat.",
  ]),
  lunge("barbell-lunge", "Barbell lunge", "bar", [
    "Set the bar as for a squat.",
    "Step out, sink straight down and drive back.",
  ]),
  lunge("bulgarian-split-squat", "Bulgarian split squat", "body", [
    "Put your back laces on a bench.",
    "Keep your weight on the front foot.",
  ]),
  lunge("walking-lunge", "Walking lunge", "body", [
    "Take long, even steps.",
    "Rise through your front heel.",
  ]),
  squat("dumbbell-squat", "Dumbbell squat", "dumbbells", [
    "Let the weights hang at your sides.",
    "Bend knees and hips together, chest up.",
  ]),
  squat("barbell-box-squat", "Barbell box squat", "bar", [
    "Sit back to the box under control.",
    "Stay braced and stand without rocking.",
  ]),
  lunge("trap-bar-deadlift", "Trap bar deadlift", "otherBar", [
    "Stand in the centre and grip the handles evenly.",
    "Push the floor away with a flat back.",
  ]),
  squat("pistol-squat", "Pistol squat", "body", [
    "Hold one leg out in front.",
    "Lower slowly, using a post if you need it.",
  ]),
  extension("sissy-squat", "Sissy squat", "body", [
    "Hold a support and rise onto your toes.",
    "Lean back as your knees travel forward.",
  ]),
];
