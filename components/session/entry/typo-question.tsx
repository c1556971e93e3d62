import { ConfirmSheet } from "@/components/ui/confirm-sheet";

interface TypoQuestionProps {
  weight: string;
  /** "your" or "Ana's". */
  whose: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function TypoQuestion({ weight, whose, ...answers }: TypoQuestionProps) {
  return (
    <ConfirmSheet
      open
      title={`Is ${weight} right?`}
      message={`That is more than 1.5 times ${whose} 1RM for this lift.`}
      confirmLabel={`Log ${weight}`}
      cancelLabel="Change it"
      {...answers}
    />
  );
}
