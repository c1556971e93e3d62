import { isolation } from "../movement";

const curl = isolation("biceps", ["forearms"]);

export const biceps = [
  curl("dumbbell-curl", "Dumbbell curl", "dumbbells", [
    "Keep your elbows by your sides.",
    "Turn your palms up as the weights rise.",
  ]),
  curl("barbell-curl", "Barbell curl", "bar", [
    "Grip at shoulder width and stand still.",
    "Lower until your arms are straight.",
  ]),
  curl("dumbbell-hammer-curl", "Dumbbell hammer curl", "dumbbells", [
    "Keep your thumbs pointing up.",
    "Curl without letting your elbows drift.",
  ]),
  curl("cable-curl", "Cable curl", "cable", [
    "Stand a step back from a low pulley.",
    "Squeeze at the top and resist on the way down.",
  ]),
  curl("ez-bar-curl", "EZ-bar curl", "otherBar", [
    "Hold the angled grips with straight wrists.",
    "Keep your hips out of it.",
  ]),
  curl("dumbbell-incline-curl", "Dumbbell incline curl", "dumbbells", [
    "Lie back and let your arms hang behind you.",
    "Curl while your upper arms point at the floor.",
  ]),
  curl("ez-bar-preacher-curl", "EZ-bar preacher curl", "otherBar", [
    "Tuck the pad into your armpits.",
    "Slow down as your arms straighten.",
  ]),
  curl("machine-preacher-curl", "Machine preacher curl", "machine", [
    "Line your elbows up with the pivot.",
    "Keep your upper arms flat on the pad.",
  ]),
  curl("machine-biceps-curl", "Machine biceps curl", "machine", [
    "Sit back with your shoulders down.",
    "Use the whole range without resting the stack.",
  ]),
  curl("cable-rope-hammer-curl", "Cable rope hammer curl", "cable", [
    "Hold the rope with your palms facing.",
    "Curl its ends to your shoulders.",
  ]),
  curl("dumbbell-concentration-curl", "Dumbbell concentration curl", "dumbbells", [
    "Brace your elbow against your inner thigh.",
    "Curl towards the same shoulder.",
  ]),
  curl("dumbbell-preacher-curl", "Dumbbell preacher curl", "dumbbells", [
    "Lay one arm over the pad.",
    "Lower slowly and never bounce at the bottom.",
  ]),
  curl("bodyweight-bar-curl", "Bodyweight bar curl", "body", [
    "Lean back under a low bar, palms towards you.",
    "Bend only your elbows to bring your forehead to it.",
  ]),
  curl("suspension-curl", "Suspension curl", "body", [
    "Lean back on the straps with your elbows high.",
    "Curl your hands to your temples.",
  ]),
  curl("suspension-hammer-curl", "Suspension hammer curl", "body", [
    "Hold the straps with your palms facing.",
    "Step forward to make it harder.",
  ]),
  curl("negative-chin-up", "Negative chin-up", "assistable", [
    "Jump or step to the top of a chin-up.",
    "Take five seconds to reach a full hang.",
  ]),
];
