import { compound, isolation } from "../movement";

const thrust = compound("glutes", ["hamstrings"]);
const step = compound("glutes", ["quads", "hamstrings"]);
const hinge = compound("glutes", ["hamstrings", "back"]);
const kick = isolation("glutes", ["hamstrings"]);
const hip = isolation("glutes", []);

export const glutes = [
  thrust("barbell-hip-thrust", "Barbell hip thrust", "bar", [
    "Rest your shoulder blades on a bench, chin tucked.",
    "Drive up until your hips are level with your knees.",
  ]),
  step("dumbbell-reverse-lunge", "Dumbbell reverse lunge", "dumbbells", [
    "Step well back and lean slightly forward.",
    "Pull yourself up with the front leg.",
  ]),
  hinge("barbell-sumo-deadlift", "Barbell sumo deadlift", "bar", [
    "Stand wide and grip inside your knees.",
    "Push your knees out as you leave the floor.",
  ]),
  thrust("machine-hip-thrust", "Machine hip thrust", "machine", [
    "Fasten the pad across your hip crease.",
    "Finish with upright shins and your ribs down.",
  ]),
  hip("machine-hip-abduction", "Machine hip abduction", "machine", [
    "Sit still and hold the handles.",
    "Push your knees wide and return slowly.",
  ]),
  thrust("dumbbell-hip-thrust", "Dumbbell hip thrust", "dumbbell", [
    "Hold the dumbbell across your hips.",
    "Squeeze for a second at the top.",
  ]),
  kick("cable-glute-kickback", "Cable glute kickback", "cable", [
    "Lean on the frame with a strap on your ankle.",
    "Kick back without arching your spine.",
  ]),
  step("dumbbell-step-up", "Dumbbell step-up", "dumbbells", [
    "Put your whole foot on the box.",
    "Rise without pushing off the floor.",
  ]),
  hinge("kettlebell-swing", "Kettlebell swing", "kettlebell", [
    "Hike the bell high between your legs.",
    "Snap your hips and let it float.",
  ]),
  thrust("glute-bridge", "Glute bridge", "body", [
    "Lie with your heels close to your hips.",
    "Lift to a straight line from knees to shoulders.",
  ]),
  thrust("single-leg-hip-thrust", "Single-leg hip thrust", "body", [
    "Hug one knee towards your chest.",
    "Keep your hips level as you drive up.",
  ]),
  hinge("cable-pull-through", "Cable pull-through", "cable", [
    "Face away with the rope between your legs.",
    "Stand by squeezing your glutes, arms loose.",
  ]),
  hip("cable-hip-abduction", "Cable hip abduction", "cable", [
    "Strap the ankle furthest from the pulley.",
    "Sweep it out with your toes forward.",
  ]),
  hip("machine-hip-adduction", "Machine hip adduction", "machine", [
    "Open to a comfortable stretch of the inner thighs.",
    "Squeeze the pads together without a clash.",
  ]),
  thrust("barbell-glute-bridge", "Barbell glute bridge", "bar", [
    "Lie on the floor with a padded bar on your hips.",
    "Push through your heels and hold the top.",
  ]),
  hinge("dumbbell-sumo-deadlift", "Dumbbell sumo deadlift", "dumbbell", [
    "Stand wide and hold one end of the dumbbell.",
    "Touch it to the floor with your knees pushed out.",
  ]),
  step("reverse-lunge", "Reverse lunge", "body", [
    "Step back onto the ball of your foot.",
    "Keep your front shin upright.",
  ]),
  step("step-up", "Step-up", "body", [
    "Choose a box about knee high.",
    "Stand fully, then step down slowly.",
  ]),
];
