import type { AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";
import type { FastifyInstance } from "fastify";
import { buildApp } from "../app";
import { describeLocation } from "../db/open";
import { PlainError, reasonOf } from "../plainError";
import type { Settings } from "../settings";

const graceMs = 5000;

function listenFailure(error: unknown, { port, host }: Settings): PlainError {
  const messages: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Stop the program that has it, or set PORT to another number.`,
    EACCES: `This user may not open port ${port}. Set PORT to 1024 or more.`,
  };
  const { code = "" } = error as NodeJS.ErrnoException;
  return new PlainError(
    messages[code] ??
      `HOST must be one of this computer's addresses, or 0.0.0.0 for all. Can't listen on ${host}: ${reasonOf(error)}`,
  );
}

/** Where a browser finds a server that listens on `address`. */
function hostsOf({ address, family }: AddressInfo): string[] {
  if (address !== "0.0.0.0" && address !== "::")
    return [family === "IPv6" ? `[${address}]` : address];
  const others = Object.values(networkInterfaces())
    .flatMap((list) => list ?? [])
    .filter((card) => card.family === "IPv4" && !card.internal);
  return ["127.0.0.1", ...others.map((card) => card.address)];
}

/** Finishes the requests in hand and closes the database. A second signal ends the process at once. */
function stopOnSignal(app: FastifyInstance): void {
  const signals = ["SIGINT", "SIGTERM"];
  const stop = (): void => {
    for (const signal of signals) process.off(signal, stop);
    // A connection that was busy is kept alive after its reply, and would hold the server open.
    setInterval(() => app.server.closeIdleConnections(), 50).unref();
    setTimeout(() => app.server.closeAllConnections(), graceMs).unref();
    void app.close();
  };
  for (const signal of signals) process.on(signal, stop);
}

export async function serve(settings: Settings): Promise<void> {
  // A log file on a full disk fails each write. Unheard, that would end the process.
  process.stderr.on("error", () => {});
  const app = await buildApp(settings);
  await app.ready();
  try {
    await app.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await app.close();
    throw listenFailure(error, settings);
  }
  stopOnSignal(app);

  const bound = app.server.address() as AddressInfo;
  const [here, ...elsewhere] = hostsOf(bound).map(
    (host) => `${settings.tls ? "https" : "http"}://${host}:${bound.port}/app/`,
  );
  console.log(
    [
      `Robotics Toolbox is ready at ${here}`,
      ...elsewhere.map((url) => `On this network: ${url}`),
      `Data is kept in ${describeLocation(settings)}.`,
    ].join("\n"),
  );
}
