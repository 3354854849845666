import { describe, test } from "vitest";
import { engines } from "../../../server/test/support";
import { fakeServer } from "./test/fakeApi";
import { realServer } from "./test/realServer";
import { simulate } from "./test/simulate";

describe.each(["fake", ...engines])("on %s", (kind) => {
  const length = Number(process.env.SYNC_SEEDS ?? (kind === "fake" ? 2 : 1));
  test.each(Array.from({ length }, (_, seed) => seed))(
    "the phones converge and lose nothing, seed %i",
    (seed) =>
      simulate(seed, (now) =>
        kind === "fake"
          ? fakeServer({ now, pageSize: 7, newer: true })
          : realServer(kind),
      ),
  );
});
