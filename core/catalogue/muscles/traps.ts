import { compound, isolation } from "../movement";

const shrug = isolation("traps", ["forearms"]);
const pull = compound("traps", ["shoulders", "biceps"]);
const squeeze = isolation("traps", ["shoulders", "back"]);
const clean = compound("traps", ["glutes", "hamstrings", "quads"]);

export const traps = [
  shrug("dumbbell-shrug", "Dumbbell shrug", "dumbbells", [
    "Lift your shoulders straight towards your ears.",
    "Pause, then lower without rolling them.",
  ]),
  squeeze("cable-face-pull", "Cable face pull", "cable", [
    "Set the rope at eye level.",
    "Pull it apart beside your ears, elbows high.",
  ]),
  shrug("barbell-shrug", "Barbell shrug", "bar", [
    "Hold the bar just outside your thighs.",
    "Shrug with straight arms and a still head.",
  ]),
  shrug("machine-shrug", "Machine shrug", "machine", [
    "Stand tall between the handles.",
    "Let your shoulders stretch down between reps.",
  ]),
  pull("barbell-upright-row", "Barbell upright row", "bar", [
    "Grip a little wider than your shoulders.",
    "Lead with your elbows and stop at chest height.",
  ]),
  pull("dumbbell-upright-row", "Dumbbell upright row", "dumbbells", [
    "Keep the weights close to your body.",
    "Raise your elbows no higher than your shoulders.",
  ]),
  pull("cable-upright-row", "Cable upright row", "cable", [
    "Stand close to a low pulley.",
    "Pull up and out to your lower chest.",
  ]),
  shrug("cable-shrug", "Cable shrug", "cable", [
    "Hold the bar with long arms.",
    "Shrug up and slightly back.",
  ]),
  squeeze("dumbbell-incline-shrug", "Dumbbell incline shrug", "dumbbells", [
    "Lie face down on an incline.",
    "Pinch your shoulder blades with straight arms.",
  ]),
  squeeze("dumbbell-y-raise", "Dumbbell Y-raise", "dumbbells", [
    "Lie face down on an incline with light weights.",
    "Lift into a Y, thumbs up.",
  ]),
  squeeze("scapular-pull-up", "Scapular pull-up", "body", [
    "Hang with straight arms.",
    "Draw your shoulder blades down to rise an inch.",
  ]),
  squeeze("inverted-shrug", "Inverted shrug", "body", [
    "Hang under a low bar with locked elbows.",
    "Squeeze your shoulder blades to lift your chest.",
  ]),
  squeeze("prone-y-raise", "Prone Y-raise", "body", [
    "Lie face down with your arms overhead.",
    "Lift them while your forehead stays down.",
  ]),
  squeeze("prone-t-raise", "Prone T-raise", "body", [
    "Lie face down with your arms out wide.",
    "Raise your thumbs and pinch your shoulder blades.",
  ]),
  clean("barbell-power-clean", "Barbell power clean", "bar", [
    "Keep the bar close and jump as it passes mid-thigh.",
    "Whip your elbows through to catch it.",
  ]),
];
