import type { Exercise } from "@samebar/core/catalogue/exercise";
import { useMutation } from "@tanstack/react-query";
import { toast } from "@/components/ui/toast";

export type ApplyExercise = (exercise: Exercise) => Promise<unknown>;

/** Applies the exercise chosen in a sheet. The sheet closes on success and stays for another try. */
export function useChoice(apply: ApplyExercise, close: () => void) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (exercise: Exercise) => apply(exercise),
    onError: toast.error,
  });
  return {
    choose: (exercise: Exercise) => mutate(exercise, { onSuccess: () => close() }),
    pendingId: isPending ? variables.id : null,
  };
}
