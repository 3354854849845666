import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { PDFDocument, StandardFonts } from "pdf-lib";

/** A manual whose every page names its edition and one rule: R101 on page 1, and so on. */
export async function makeManual(edition: string, pageCount = 175) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let number = 1; number <= pageCount; number++) {
    const page = pdf.addPage([612, 792]);
    page.drawText(`${edition} edition`, { x: 60, y: 700, size: 32, font });
    page.drawText(
      `Rule R${100 + number}: a robot must fit\ninside the sizing tool.`,
      { x: 60, y: 640, size: 18, font },
    );
  }
  return Buffer.from(await pdf.save());
}

/** A loopback site that serves `files` by path, and 503 for the rest. `null` never answers, and a function answers for itself. */
export async function startSource() {
  const files = new Map<
    string,
    Buffer | string | null | ((reply: ServerResponse) => void)
  >();
  const server = createServer((request, reply) => {
    const body = files.get(request.url ?? "");
    if (typeof body === "function") body(reply);
    else if (body !== null)
      reply.writeHead(body === undefined ? 503 : 200).end(body);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    files,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
