import { isRefusal } from "@samebar/core/contract/refusal";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "./text-field";
import { toast } from "./toast";

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "error" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string in a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}

/** Puts a refusal's messages beside the form's fields. Any other failure becomes a toast. */
export function showRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
): void {
  const messages = Object.entries((isRefusal(error) && error.fields) || {}) as [
    FieldPath<Values>,
    string,
  ][];
  const inForm = messages.filter(([name]) => name !== "" && form.getValues(name) !== undefined);
  if (inForm.length === 0) toast.error(error);
  inForm.forEach(([name, message], index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
}
