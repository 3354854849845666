import { once } from "node:events";
import { connect, createServer } from "node:net";

const tickMs = 100;

/**
 * A proxy on loopback in front of `url`. After `throttle`, its connections share each direction's rate.
 * It buffers all that it is given at once, which is the worst case for a sender that watches its progress.
 */
export async function slowProxy(url) {
  let link = { bytesPerTick: Infinity, delayMs: 0 };
  const [up, down] = [new Set(), new Set()];

  function relay(from, to, flows) {
    const flow = { to, waiting: Buffer.alloc(0), closed: false };
    flows.add(flow);
    from.on(
      "data",
      (bytes) => (flow.waiting = Buffer.concat([flow.waiting, bytes])),
    );
    from.on("close", () => (flow.closed = true));
    from.on("error", () => to.destroy());
  }

  function pass(flows) {
    const busy = [...flows].filter(({ waiting }) => waiting.length > 0);
    for (const flow of busy) {
      const bytes = flow.waiting.subarray(0, link.bytesPerTick / busy.length);
      flow.waiting = flow.waiting.subarray(bytes.length);
      setTimeout(() => flow.to.write(bytes), link.delayMs);
    }
    for (const flow of flows)
      if (flow.to.destroyed || (flow.closed && flow.waiting.length === 0)) {
        flows.delete(flow);
        setTimeout(() => flow.to.end(), link.delayMs);
      }
  }

  const proxy = createServer((client) => {
    const server = connect(Number(new URL(url).port), "127.0.0.1");
    relay(client, server, up);
    relay(server, client, down);
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  const timer = setInterval(() => [up, down].forEach(pass), tickMs);
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    throttle(kilobitsPerSecond, roundTripMs) {
      link = {
        bytesPerTick: (kilobitsPerSecond * tickMs) / 8,
        delayMs: roundTripMs / 2,
      };
    },
    stop() {
      clearInterval(timer);
      for (const { to } of [...up, ...down]) to.destroy();
      proxy.close();
    },
  };
}
