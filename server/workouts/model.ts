import { REQUEST_TIMEOUT_MS } from "@samebar/core/contract/endpoint";
import { SECOND } from "@samebar/core/time/durations";
import type { Brief } from "@samebar/core/workouts/brief";
import OpenAI from "openai";
import * as z from "zod";
import type { Context } from "../context";
import { promptFor } from "./prompts";

/** Short enough for the phone to hear why before it gives up itself. */
const MODEL_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 2 * SECOND;
const MAX_REPLY_TOKENS = 1500;

const completion = z.object({
  choices: z.tuple([
    z.object({
      message: z.object({ content: z.string() }),
      finish_reason: z
        .string()
        .nullish()
        .refine((reason) => reason !== "length", "The reply was cut off"),
    }),
  ]),
});

/** The model's reply to a brief. Any failure is logged and gives an empty one. */
export async function askModel(ctx: Context, model: string, brief: Brief): Promise<string> {
  // The client insists on a key, and a server that needs none ignores it.
  const { baseUrl, apiKey = "none", reasoningEffort } = ctx.settings.ai;
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });
  const { instructions, schema } = promptFor(brief);
  try {
    const reply = await client.chat.completions.create(
      {
        model,
        messages: [
          { role: "system", content: instructions },
          { role: "user", content: JSON.stringify(brief) },
        ],
        response_format: {
          type: "json_schema",
          json_schema: { name: brief.task, strict: true, schema },
        },
        max_completion_tokens: MAX_REPLY_TOKENS,
        reasoning_effort: reasoningEffort,
      },
      // The client's own timeout ends at the headers, and would miss a stalled body.
      { signal: AbortSignal.timeout(MODEL_TIMEOUT_MS) },
    );
    return completion.parse(reply).choices[0].message.content;
  } catch (err) {
    ctx.log.warn({ err, model }, "The model gave no answer");
    return "";
  }
}
