import { compound, isolation } from "../movement";

const press = compound("chest", ["triceps", "shoulders"]);
const fly = isolation("chest", ["shoulders"]);
const pullover = isolation("chest", ["back", "triceps"]);

export const chest = [
  press("barbell-bench-press", "Barbell bench press", "bar", [
    "Pin your shoulder blades back and plant your feet.",
    "Touch the lower chest, then press up and slightly back.",
  ]),
  press("dumbbell-bench-press", "Dumbbell bench press", "dumbbells", [
    "Keep your wrists stacked over your elbows.",
    "Lower until you feel the chest stretch.",
  ]),
  press("barbell-incline-bench-press", "Barbell incline bench press", "bar", [
    "Set the bench to about 30 degrees.",
    "Bring the bar to just below your collarbones.",
  ]),
  press("dumbbell-incline-bench-press", "Dumbbell incline bench press", "dumbbells", [
    "Kick the dumbbells up from your knees.",
    "Press over the upper chest with elbows a little tucked.",
  ]),
  press("machine-chest-press", "Machine chest press", "machine", [
    "Set the seat so the handles meet mid-chest.",
    "Keep your shoulders against the pad as you press.",
  ]),
  press("push-up", "Push-up", "body", [
    "Hold one line from head to heels.",
    "Lower your chest to a fist above the floor.",
  ]),
  fly("cable-crossover", "Cable crossover", "cables", [
    "Step forward until the cables pull your arms open.",
    "Sweep down and in with soft elbows.",
  ]),
  fly("dumbbell-fly", "Dumbbell fly", "dumbbells", [
    "Fix a slight bend in your elbows.",
    "Open to chest level, then hug the weights together.",
  ]),
  fly("machine-chest-fly", "Machine chest fly", "machine", [
    "Sit with the handles at chest height.",
    "Squeeze for a second and open slowly.",
  ]),
  press("chest-dip", "Chest dip", "assistable", [
    "Lean forward with your feet behind you.",
    "Sink until your shoulders are level with your elbows.",
  ]),
  press("machine-incline-chest-press", "Machine incline chest press", "machine", [
    "Line the handles up with your upper chest.",
    "Stop each rep just short of resting the weight.",
  ]),
  press("smith-machine-bench-press", "Smith machine bench press", "machine", [
    "Place the bench so the bar meets your lower chest.",
    "Set the safety stops before you unhook.",
  ]),
  press("smith-machine-incline-bench-press", "Smith machine incline bench press", "machine", [
    "Centre a low incline under the bar.",
    "Lower to the upper chest with upright forearms.",
  ]),
  press("decline-push-up", "Decline push-up", "body", [
    "Put your feet on a bench and brace your stomach.",
    "Lead with the chest, not the chin.",
  ]),
  fly("dumbbell-incline-fly", "Dumbbell incline fly", "dumbbells", [
    "Use a low incline and keep your chest high.",
    "Bring the weights together over your collarbones.",
  ]),
  fly("cable-low-to-high-fly", "Cable low-to-high fly", "cables", [
    "Start with the pulleys at the floor, palms forward.",
    "Scoop up and in to chin height.",
  ]),
  press("barbell-decline-bench-press", "Barbell decline bench press", "bar", [
    "Lock your legs in before you unrack.",
    "Touch the base of your chest and press straight up.",
  ]),
  press("dumbbell-decline-bench-press", "Dumbbell decline bench press", "dumbbells", [
    "Lie back with the weights held close.",
    "Press over your lower ribs.",
  ]),
  press("dumbbell-floor-press", "Dumbbell floor press", "dumbbells", [
    "Lie flat with your knees bent.",
    "Rest your upper arms on the floor for a beat.",
  ]),
  press("cable-incline-chest-press", "Cable incline chest press", "cables", [
    "Set an incline bench between two low pulleys.",
    "Press up and let your hands meet.",
  ]),
  press("wide-push-up", "Wide push-up", "body", [
    "Place your hands a palm outside your shoulders.",
    "Keep your hips level on the way up.",
  ]),
  press("incline-push-up", "Incline push-up", "body", [
    "Put your hands on a bench or a racked bar.",
    "Bring your chest to the edge with a straight body.",
  ]),
  pullover("dumbbell-pullover", "Dumbbell pullover", "dumbbell", [
    "Cup one end of the dumbbell over your chest.",
    "Reach back without letting your ribs flare.",
  ]),
];
