import { equipment, muscle } from "@samebar/core/catalogue/exercise";
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from "@samebar/core/catalogue/labels";
import { EQUIPMENT_ICONS } from "./equipment-icons";

export const MUSCLE_OPTIONS = muscle.options.map((value) => ({
  value,
  label: MUSCLE_LABELS[value],
}));

export const EQUIPMENT_OPTIONS = equipment.options.map((value) => ({
  value,
  label: EQUIPMENT_LABELS[value],
  icon: EQUIPMENT_ICONS[value],
}));
