import type { WriteEndpoint } from "@samebar/core/contract/endpoint";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useAction, type ActionOptions, type ActionRequest } from "@/data/requests";
import { showRefusal } from "./form-field";

interface FormActionOptions<Output, E> extends Pick<ActionOptions<E>, "onSuccess"> {
  request: (values: Output) => ActionRequest<E>;
}

/** Sends a form once, however often its button or Enter is pressed. A refusal shows beside its field. */
export function useFormAction<Values extends FieldValues, Output, E extends WriteEndpoint>(
  form: UseFormReturn<Values, unknown, Output>,
  endpoint: E,
  { request, onSuccess }: NoInfer<FormActionOptions<Output, E>>,
) {
  const { mutate, isPending, data } = useAction(endpoint, {
    onSuccess,
    onError: (error) => showRefusal(form, error),
  });
  const send = form.handleSubmit((values) => {
    if (!isPending) mutate(request(values));
  });
  return { submit: () => void send(), isPending, data };
}
