import { isolation } from "../movement";

const raise = isolation("calves", []);

export const calves = [
  raise("machine-standing-calf-raise", "Machine standing calf raise", "machine", [
    "Sink into a full stretch and pause.",
    "Rise over your big toes with straight knees.",
  ]),
  raise("machine-seated-calf-raise", "Machine seated calf raise", "machine", [
    "Set the pad just above your knees.",
    "Move slowly through the whole range.",
  ]),
  raise("dumbbell-standing-calf-raise", "Dumbbell standing calf raise", "dumbbells", [
    "Stand with the balls of your feet on a plate.",
    "Hold the top for a second.",
  ]),
  raise("leg-press-calf-raise", "Leg press calf raise", "machine", [
    "Keep the safety catches on and your knees soft.",
    "Push the platform with your ankles alone.",
  ]),
  raise("single-leg-calf-raise", "Single-leg calf raise", "body", [
    "Touch a wall for balance only.",
    "Lower your heel below the step.",
  ]),
  raise("standing-calf-raise", "Standing calf raise", "body", [
    "Stand on the edge of a step.",
    "Rise as high as you can without bouncing.",
  ]),
  raise("smith-machine-calf-raise", "Smith machine calf raise", "machine", [
    "Stand on a block under the bar.",
    "Keep your hips still as your heels move.",
  ]),
  raise("barbell-calf-raise", "Barbell calf raise", "bar", [
    "Stand inside the rack with the bar on your back.",
    "Rise smoothly and lower under control.",
  ]),
  raise("dumbbell-seated-calf-raise", "Dumbbell seated calf raise", "dumbbells", [
    "Stand the dumbbells on your knees.",
    "Lift your heels from a raised edge.",
  ]),
  raise("dumbbell-single-leg-calf-raise", "Dumbbell single-leg calf raise", "dumbbell", [
    "Hold the weight on your working side.",
    "Pause at both ends of the rep.",
  ]),
  raise("dumbbell-bent-knee-calf-raise", "Dumbbell bent-knee calf raise", "dumbbells", [
    "Hold a quarter squat.",
    "Lift your heels without straightening your knees.",
  ]),
  raise("donkey-calf-raise", "Donkey calf raise", "body", [
    "Hinge forward and lean on a bench.",
    "Drop your heels into a deep stretch.",
  ]),
  raise("bent-knee-calf-raise", "Bent-knee calf raise", "body", [
    "Sit back against a wall.",
    "Lift both heels while your hips stay put.",
  ]),
];
