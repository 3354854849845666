import fastifyStatic from "@fastify/static";
import fastify from "fastify";

/** A host of plain files, with no routing. With `errorPage`, that file is the body of its 404s. */
export async function startFileHost(root, prefix, errorPage?) {
  const host = fastify({ forceCloseConnections: true });
  await host.register(fastifyStatic, { root, prefix });
  if (errorPage)
    host.setNotFoundHandler((_request, reply) =>
      reply.code(404).sendFile(errorPage),
    );
  const origin = await host.listen({ host: "127.0.0.1", port: 0 });
  return { url: origin + prefix, stop: () => host.close() };
}
