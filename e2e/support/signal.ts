import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A way to `server` that a test can cut and restore, for a browser with no offline switch. */
export async function signalTo(server) {
  const open = new Set();
  let up = true;
  const relay = createServer((socket) => {
    if (!up) return void socket.destroy();
    open.add(socket);
    const onward = connect(Number(new URL(server.url).port), "127.0.0.1");
    pipeline(socket, onward, socket, () => open.delete(socket));
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");

  function cut() {
    up = false;
    for (const socket of open) socket.destroy();
  }
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    restore: () => void (up = true),
    close() {
      cut();
      relay.close();
    },
  };
}
