import { beforeAll, expect, test } from "vitest";
import { createDice } from "../dice";
import { ACCESS_TABLE } from "../testing/access/table";
import { useWorld } from "../testing/use-world";
import { prepareTrial } from "./trial";

const world = useWorld();
let tryWrongInput;
beforeAll(async () => void (tryWrongInput = await prepareTrial(world)));

test.each(ACCESS_TABLE.map((entry) => [entry.name, entry]))(
  "%s refuses wrong input with a reason",
  async (_, entry) => {
    expect((await tryWrongInput(entry, createDice(1), 12)).complaints).toEqual([]);
  },
);
