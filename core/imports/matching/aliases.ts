/**
 * What other apps call the catalogue's exercises, split by bars. A name that differs only in word
 * order, a plural or the exercise's own equipment in brackets needs no entry.
 */
export const ALIASES: Record<string, string> = {
  "barbell-bench-press":
    "Bench Press|Supino (Barra)|Press de Banca (Barra)|Bankdrücken (Langhantel)|Développé Couché (Barre)",
  "dumbbell-bench-press":
    "Chest Press (Dumbbell)|Supino (Halter)|Press de Banca (Mancuerna)|Bankdrücken (Kurzhantel)",
  "barbell-incline-bench-press": "Incline Bench Press|Supino Inclinado (Barra)",
  "dumbbell-incline-bench-press": "Incline Dumbbell Press|Supino Inclinado (Halter)",
  "barbell-decline-bench-press": "Decline Bench Press",
  "machine-chest-press": "Chest Press|Seated Chest Press|Supino Sentado (Máquina)",
  "machine-incline-chest-press": "Incline Chest Press",
  "cable-incline-chest-press": "Incline Bench Press (Cable)",
  "cable-crossover": "Cable Fly Crossovers|Cable Fly|Chest Fly (Cable)",
  "cable-low-to-high-fly": "Low Cable Fly Crossovers",
  "dumbbell-fly": "Chest Fly (Dumbbell)",
  "dumbbell-incline-fly": "Incline Chest Fly (Dumbbell)",
  "machine-chest-fly": "Chest Fly|Pec Deck|Butterfly|Butterfly (Pec Deck)|Seated Machine Fly",

  "barbell-row": "Bent Over Row|Remada Curvada (Barra)",
  "pull-up": "Barra Fixa|Dominadas|Klimmzug",
  "cable-lat-pulldown": "Lat Pulldown|Lat Pulldown - Wide Grip|Puxada Alta na Polia (Máquina)",
  "one-arm-dumbbell-row": "Dumbbell Row|Bent Over One Arm Row",
  "seated-cable-row": "Cable Row|Seated Cable Row - V Grip|Seated Cable Row - Bar Grip",
  "machine-row": "Seated Row (Machine)",
  "machine-iso-lateral-row": "Iso-Lateral Row|Remadas Iso-Lateral",
  "chest-supported-dumbbell-row": "Incline Row (Dumbbell)|Chest Supported Incline Row (Dumbbell)",
  "cable-straight-arm-pulldown":
    "Straight Arm Lat Pulldown|Straight Arm Pulldown|Straight-Arm Cable Pushdown",
  "back-extension": "Hyperextension|Back Extension (Hyperextension)",
  "barbell-rack-pull": "Rack Pull",

  "barbell-overhead-press":
    "Overhead Press|Military Press|Strict Military Press|Standing Military Press|Shoulder Press (Barbell)|Desenvolvimento (Barra)",
  "dumbbell-shoulder-press":
    "Overhead Press (Dumbbell)|Seated Overhead Press (Dumbbell)|Seated Dumbbell Press|Desenvolvimento (Halter)",
  "machine-shoulder-press": "Seated Shoulder Press (Machine)|Desenvolvimento (Máquina)",
  "smith-machine-shoulder-press": "Overhead Press (Smith Machine)",
  "barbell-push-press": "Push Press",
  "dumbbell-lateral-raise": "Lateral Raise|Elevação Lateral (Halter)",
  "dumbbell-front-raise": "Elevação Frontal (Halter)",
  "machine-reverse-fly": "Rear Delt Reverse Fly (Machine)|Rear Delt Machine Fly",
  "dumbbell-reverse-fly": "Rear Delt Reverse Fly (Dumbbell)|Rear Delt Dumbbell Raise",
  "cable-reverse-fly": "Rear Delt Reverse Fly (Cable)",
  "cable-face-pull": "Face Pull",
  "barbell-power-clean": "Power Clean",

  "dumbbell-curl": "Rosca Direta (Halter)",
  "barbell-curl": "Rosca Direta (Barra)",
  "cable-curl": "Rosca Direta na Polia",
  "dumbbell-hammer-curl": "Hammer Curl|Rosca Martelo (Halter)",
  "cable-rope-hammer-curl": "Hammer Curl (Cable)",
  "dumbbell-incline-curl": "Seated Incline Curl",
  "ez-bar-preacher-curl": "Preacher Curl (Barbell)",
  "dumbbell-concentration-curl": "Concentration Curl",
  "ez-bar-reverse-curl": "Reverse Curl (Barbell)",
  "dumbbell-wrist-curl": "Seated Palms Up Wrist Curl",

  "cable-triceps-pushdown":
    "Triceps Pushdown|Triceps Pressdown|Triceps Pushdown (Cable - Straight Bar)|V-Bar Push Down|Tríceps na Polia|Extensão de Tríceps na Polia (Máquina)",
  "cable-rope-pushdown": "Triceps Rope Pushdown|Rope Push Down",
  "dumbbell-overhead-triceps-extension": "Triceps Extension (Dumbbell)",
  "dumbbell-triceps-kickback": "Dumbbell Kickback",
  "triceps-dip": "Dip|Parallel Bar Triceps Dip",
  "machine-dip": "Seated Dip",
  "barbell-close-grip-bench-press": "Close Grip Bench Press",

  "barbell-back-squat":
    "Squat|Back Squat|Agachamento (Barra)|Sentadilla (Barra)|Kniebeuge (Langhantel)",
  "barbell-front-squat": "Front Squat",
  "smith-machine-squat": "Agachamento no Smith",
  "dumbbell-goblet-squat": "Goblet Squat",
  "dumbbell-bulgarian-split-squat": "Agachamento Búlgaro",
  "leg-press": "Leg Press 45º",
  "leg-extension": "Cadeira Extensora",
  "single-leg-extension": "Extensão de Perna Unilateral",
  "trap-bar-deadlift": "Hex Bar Deadlift",

  "barbell-deadlift":
    "Deadlift|Conventional Deadlift|Levantamento Terra (Barra)|Peso Muerto (Barra)|Kreuzheben (Langhantel)",
  "barbell-romanian-deadlift": "Romanian Deadlift|RDL|Levantamento Terra Romeno (Barra)",
  "barbell-stiff-leg-deadlift":
    "Stiff Leg Deadlift|Stiff-Legged Deadlift|Straight Leg Deadlift|Peso Morto com Pernas Esticadas",
  "barbell-sumo-deadlift": "Sumo Deadlift",
  "barbell-good-morning": "Good Morning",
  "seated-leg-curl": "Cadeira Flexora",
  "lying-leg-curl": "Mesa Flexora",
  "nordic-curl": "Nordic Hamstrings Curl",

  "barbell-hip-thrust": "Elevação Pélvica (Barra)",
  "machine-hip-abduction": "Hip Abductor|Cadeira Abdutora",
  "machine-hip-adduction": "Hip Adductor|Cadeira Adutora",
  "cable-hip-abduction": "Abdução de Quadril no Cabo",
  "machine-seated-calf-raise": "Seated Calf Raise|Elevação de Panturrilha Sentado",
  "leg-press-calf-raise": "Calf Press|Calf Press on Leg Press|Calf Press on Seated Leg Press",
  "smith-machine-calf-raise": "Standing Calf Raise (Smith)",
  "barbell-calf-raise": "Standing Calf Raise (Barbell)",

  "ab-wheel-rollout": "Ab Wheel|Ab Roller",
  "machine-crunch": "Abdominal na Máquina",
  "captains-chair-leg-raise": "Leg Raise Parallel Bars|Leg Raise (Elbows)",
  "lying-leg-raise": "Flat Leg Raise",
};
