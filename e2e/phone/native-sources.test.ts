import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { readWatchMessage, WATCH_PROTOCOL } from "@samebar/core/watch/protocol";
import { XML } from "expo/config-plugins";
import { describe, expect, test } from "vitest";
import { ROOT } from "./expo";

registerDynamicLanguage({ kt: kotlin, swift });

const read = (path) => readFileSync(join(ROOT, path), "utf8");
const treeOf = (path, source = read(path)) => parse(path.split(".").at(-1), source).root();
const nodesIn = (node) => [node, ...node.children().flatMap(nodesIn)];

const filesLike = (pattern) =>
  ["modules", "watch"]
    .flatMap((top) =>
      readdirSync(join(ROOT, top), { recursive: true }).map((path) => join(top, path)),
    )
    .filter((path) => pattern.test(path) && !path.includes("/build/"));

/** The parser marks what it can't read as an error, and makes up an empty token for a missing one. */
const faultsIn = (tree) =>
  nodesIn(tree)
    .filter((node) => node.kind() === "ERROR" || node.text() === "")
    .map((node) => `line ${node.range().start.line + 1}: ${node.text() || node.kind()}`);

test.each(filesLike(/\.(swift|kt)$/))("%s parses, and would not with a brace missing", (path) => {
  expect(faultsIn(treeOf(path))).toEqual([]);
  expect(faultsIn(treeOf(path, read(path).replace("{", "")))).not.toEqual([]);
});

test.each(filesLike(/\.(xml|plist)$/))("%s is well-formed", async (path) => {
  expect(Object.keys(await XML.parseXMLAsync(read(path)))).toHaveLength(1);
});

function fieldsOf(path, type) {
  const declaration = nodesIn(treeOf(path)).find(
    (node) =>
      /^(class|interface)_declaration$/.test(node.kind()) &&
      node.children().some((child) => child.text() === type),
  );
  return [...declaration.text().matchAll(/^ {2}(?:let |val )?(\w+)(?::| =)/gm)]
    .map(([, name]) => name)
    .sort();
}

describe.each(filesLike(/Protocol\.\w+$/))("%s", (path) => {
  test.each(["WatchState", "WatchSet"])("reads every field of %s", (type) => {
    expect(fieldsOf(path, type).length).toBeGreaterThan(5);
    expect(fieldsOf(path, type)).toEqual(fieldsOf("core/watch/protocol.ts", type));
  });

  test.each(["Press", "Beat"])("writes a %s that the phone understands", (type) => {
    const id = crypto.randomUUID();
    const set = { exerciseId: "dip", setNo: 1, warmUp: false, targetKg: 0, weightKg: 0, reps: 5 };
    const values = {
      version: Number(read(path).match(/watch_?protocol = (\d+)/i)[1]),
      kind: read(path).match(new RegExp(` ${type}\\b.*?kind.*?"(\\w+)"`, "s"))[1],
      ticket: JSON.stringify({ ...set, sessionId: id, userId: id, itemId: id }),
      ...{ id, at: 1, bpm: 120 },
    };
    const text = JSON.stringify(values, fieldsOf(path, type));
    expect(readWatchMessage(text)).toMatchObject({ version: WATCH_PROTOCOL, bpm: 120 });
  });
});
