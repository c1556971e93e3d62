import { compound, isolation } from "../movement";

const press = compound("shoulders", ["triceps", "core"]);
const seatedPress = compound("shoulders", ["triceps"]);
const drive = compound("shoulders", ["triceps", "quads"]);
const raise = isolation("shoulders", ["traps"]);
const rearFly = isolation("shoulders", ["back", "traps"]);

export const shoulders = [
  press("barbell-overhead-press", "Barbell overhead press", "bar", [
    "Squeeze your glutes and keep your ribs down.",
    "Press close to your face and finish over mid-foot.",
  ]),
  seatedPress("dumbbell-shoulder-press", "Dumbbell shoulder press", "dumbbells", [
    "Start at ear height with elbows slightly forward.",
    "Press up without arching your back.",
  ]),
  raise("dumbbell-lateral-raise", "Dumbbell lateral raise", "dumbbells", [
    "Lead with your elbows, out and a little forward.",
    "Stop at shoulder height and lower slowly.",
  ]),
  seatedPress("machine-shoulder-press", "Machine shoulder press", "machine", [
    "Set the handles level with your shoulders.",
    "Keep your lower back on the pad.",
  ]),
  raise("cable-lateral-raise", "Cable lateral raise", "cables", [
    "Stand side-on to a low pulley.",
    "Raise your far arm without shrugging.",
  ]),
  seatedPress("arnold-press", "Arnold press", "dumbbells", [
    "Begin with your palms facing you.",
    "Turn them outwards as you press.",
  ]),
  rearFly("machine-reverse-fly", "Machine reverse fly", "machine", [
    "Face the pad with the handles at shoulder height.",
    "Push your hands wide rather than back.",
  ]),
  rearFly("dumbbell-reverse-fly", "Dumbbell reverse fly", "dumbbells", [
    "Hinge until your chest faces the floor.",
    "Open your arms wide without swinging.",
  ]),
  raise("machine-lateral-raise", "Machine lateral raise", "machine", [
    "Line your shoulders up with the pivots.",
    "Lift through the pads and pause at the top.",
  ]),
  press("pike-push-up", "Pike push-up", "body", [
    "Walk your feet in until your hips are high.",
    "Lower your head just ahead of your hands.",
  ]),
  rearFly("cable-reverse-fly", "Cable reverse fly", "cables", [
    "Cross the cables at face height.",
    "Pull them apart with nearly straight arms.",
  ]),
  raise("dumbbell-front-raise", "Dumbbell front raise", "dumbbells", [
    "Stand tall with the weights on your thighs.",
    "Lift to eye level without leaning back.",
  ]),
  drive("barbell-push-press", "Barbell push press", "bar", [
    "Dip a few inches with an upright chest.",
    "Drive with your legs and finish with your arms.",
  ]),
  seatedPress("seated-barbell-overhead-press", "Seated barbell overhead press", "bar", [
    "Sit against an upright bench, feet planted.",
    "Lower to your chin and press to straight arms.",
  ]),
  seatedPress("smith-machine-shoulder-press", "Smith machine shoulder press", "machine", [
    "Sit so the bar just clears your nose.",
    "Keep your elbows under it.",
  ]),
  press("landmine-press", "Landmine press", "otherBar", [
    "Hold the end of the bar at your shoulder.",
    "Press up and forward, leaning in at the top.",
  ]),
  press("kettlebell-overhead-press", "Kettlebell overhead press", "kettlebells", [
    "Rest the bell on your forearm with a straight wrist.",
    "Finish with your arm beside your ear.",
  ]),
  raise("cable-front-raise", "Cable front raise", "cable", [
    "Face away from a low pulley.",
    "Raise straight arms to shoulder height.",
  ]),
  press("feet-elevated-pike-push-up", "Feet-elevated pike push-up", "body", [
    "Put your feet on a box and stack hips over hands.",
    "Lower until your head brushes the floor.",
  ]),
  press("dive-bomber-push-up", "Dive-bomber push-up", "body", [
    "Start with your hips high.",
    "Swoop your chest between your hands and push back.",
  ]),
  press("handstand-push-up", "Handstand push-up", "body", [
    "Kick up with your heels against a wall.",
    "Lower under control onto a mat.",
  ]),
];
