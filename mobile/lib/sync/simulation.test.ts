import { test } from "vitest";
import { fakeServer } from "./test/fakeApi";
import { simulate } from "./test/simulate";

const seeds = Array.from(
  { length: Number(process.env.SYNC_SEEDS ?? 8) },
  (_, seed) => seed,
);

test.each(seeds)("six phones converge and lose nothing, seed %i", (seed) =>
  simulate(seed, (now) => fakeServer({ now, pageSize: 7 })),
);
