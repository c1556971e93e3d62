import * as z from "zod";

export const REFUSAL_STATUS = {
  invalid: 400,
  signed_out: 401,
  upgrade_needed: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  expired: 410,
  too_large: 413,
  too_frequent: 429,
  internal: 500,
  model_failed: 502,
  try_again: 503,
  /** Raised on the phone when no answer came. */
  offline: 504,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalBody = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  /** Written for the member: what happened and what to do next. */
  message: z.string(),
  /** Messages to show beside form fields, by dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.infer<typeof refusalBody>;

/** An expected "no". The server throws it, and the phone receives the same thing. */
export class Refusal extends Error {
  override readonly name = "Refusal";

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  static from({ code, message, fields }: RefusalBody): Refusal {
    return new Refusal(code, message, fields);
  }

  static ofField(field: string, message: string, code: RefusalCode = "invalid"): Refusal {
    return new Refusal(code, message, { [field]: message });
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}

const MAX_FIELDS_NAMED = 20;

/** Parses `input`, or refuses it with a message for each field at fault. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_FIELDS_NAMED);
  // Reversed, so that a field's first issue is the one that stays.
  const fields = Object.fromEntries(
    issues.map(({ path, message }) => [path.join("."), message] as const).reverse(),
  );
  throw new Refusal("invalid", issues[0]?.message ?? "That input is not valid.", fields);
}
