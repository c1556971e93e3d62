import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import type { Brief } from "@samebar/core/workouts/brief";
import { listenOnLoopback, LOOPBACK } from "../../loopback";
import { answer } from "./coach";

interface ChatRequest {
  model: string;
  messages: { role: string; content: string }[];
}

/** What a test has the model do in place of answering by its rules. */
export type ScriptedReply =
  | { json: unknown }
  | { text: string; finishReason?: "length" }
  | { status: number; body?: unknown }
  | { stall: "before headers" | "mid-body" };

const JSON_TYPE = { "content-type": "application/json" };

function completion(model: string, content: string, finishReason = "stop") {
  const choice = { index: 0, message: { role: "assistant", content }, finish_reason: finishReason };
  return { id: "chatcmpl-stand-in", object: "chat.completion", model, choices: [choice] };
}

function perform(reply: ScriptedReply, model: string, response: ServerResponse) {
  const send = (status: number, body: unknown) =>
    response.writeHead(status, JSON_TYPE).end(JSON.stringify(body));
  if ("json" in reply) send(200, completion(model, JSON.stringify(reply.json)));
  else if ("text" in reply) send(200, completion(model, reply.text, reply.finishReason));
  else if ("status" in reply) send(reply.status, reply.body ?? { error: { message: "Scripted" } });
  else if (reply.stall === "mid-body") response.writeHead(200, JSON_TYPE).write('{"choices":[');
}

/** A Chat Completions server on loopback that plans workouts by rules. */
export async function startModel() {
  const requests: ChatRequest[] = [];
  const script: ScriptedReply[] = [];

  async function complete(incoming: IncomingMessage, response: ServerResponse) {
    const request = (await json(incoming)) as ChatRequest;
    const brief = JSON.parse(request.messages.at(-1)?.content ?? "") as Brief;
    const reply = script.shift() ?? { json: answer(brief, requests.length) };
    requests.push(request);
    perform(reply, request.model, response);
  }

  const server = createServer((incoming, response) => {
    if (incoming.url !== "/v1/chat/completions") response.writeHead(404).end();
    else complete(incoming, response).catch(() => response.writeHead(400).end());
  });

  return {
    url: `http://${LOOPBACK}:${await listenOnLoopback(server)}/v1`,
    /** The body of every request so far, oldest first. */
    requests,
    /** Each reply is used once, in order. After that the rules answer again. */
    replyNext: (...replies: ScriptedReply[]) => void script.push(...replies),
    close: async () => {
      const closed = once(server.close(), "close");
      server.closeAllConnections();
      await closed;
    },
  };
}
