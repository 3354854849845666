import { createHash, randomUUID } from "node:crypto";
import {
  access,
  mkdir,
  readFile,
  rename,
  rm,
  writeFile,
} from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import { z } from "zod";

const copySchema = z.object({
  format: z.literal(1),
  version: z.string(),
  sizeBytes: z.number(),
  publishedAt: z.iso.date(),
  checkedAt: z.number(),
  etag: z.string().nullable(),
});
export type Copy = z.infer<typeof copySchema>;

/** `stale`: the source gave no good answer in time, so it may hold something newer than `copy`. */
export type Checked = {
  copy: Copy | undefined;
  stale: boolean;
  failure?: unknown;
};

/** A reply that must not replace the copy, such as an error page sent with 200. The message is for users. */
export class UnusableReply extends Error {}

export interface MirrorOptions {
  url: string;
  folder: string;
  maxBytes: number;
  /** How long one fetch may take in all. */
  fetchLimitMs: number;
  /** Gives the bytes to store, or throws an UnusableReply. */
  accept(body: Buffer, contentType: string): Buffer | Promise<Buffer>;
  onFailure(error: unknown): void;
  /** Aborted when the server closes. */
  signal: AbortSignal;
}

export const digest = (content: Buffer | string): string =>
  createHash("sha256").update(content).digest("hex").slice(0, 12);

/** The last good copy, on disk, of a file whose address stays the same when its content changes. */
export class Mirror {
  private checking?: Promise<Omit<Checked, "copy">>;
  private readonly folder: string;

  constructor(private readonly options: MirrorOptions) {
    this.folder = join(options.folder, digest(options.url));
  }

  pathOf({ version }: Copy): string {
    return join(this.folder, version);
  }

  async stored(): Promise<Copy | undefined> {
    try {
      const copy = copySchema.parse(
        JSON.parse(await readFile(join(this.folder, "copy.json"), "utf8")),
      );
      await access(this.pathOf(copy));
      return copy;
    } catch {
      return undefined; // Missing or damaged: the next check fetches it afresh.
    }
  }

  /** Asks the source, then gives the best copy there is. A slow fetch goes on after `waitMs`. */
  async latest(waitMs: number): Promise<Checked> {
    this.checking ??= this.check()
      .then(
        () => ({ stale: false }),
        (failure: unknown) => {
          this.options.onFailure(failure);
          return { stale: true, failure };
        },
      )
      .finally(() => (this.checking = undefined));
    let timer: NodeJS.Timeout | undefined;
    const outcome = await Promise.race([
      this.checking,
      new Promise<void>((resolve) => (timer = setTimeout(resolve, waitMs))),
    ]);
    clearTimeout(timer);
    return { copy: await this.stored(), ...(outcome ?? { stale: true }) };
  }

  private async check(): Promise<void> {
    const { signal: closing, fetchLimitMs } = this.options;
    // Not `AbortSignal.any`: Node lets the timeout inside it be garbage-collected before it fires.
    const stop = new AbortController();
    const onClose = (): void => stop.abort(new Error("The server is closing."));
    const timer = setTimeout(
      () => stop.abort(new Error(`It took over ${fetchLimitMs / 1000} s.`)),
      fetchLimitMs,
    );
    closing.addEventListener("abort", onClose);
    try {
      closing.throwIfAborted();
      await this.refresh(stop.signal);
    } finally {
      clearTimeout(timer);
      closing.removeEventListener("abort", onClose);
    }
  }

  private async refresh(signal: AbortSignal): Promise<void> {
    const old = await this.stored();
    const reply = await fetch(this.options.url, {
      headers: old?.etag ? { "if-none-match": old.etag } : {},
      signal,
    });
    if (old && reply.status === 304) return this.record(old);
    const body = await this.options.accept(
      await this.bodyOf(reply, signal),
      reply.headers.get("content-type") ?? "",
    );
    const version = digest(body);
    const etag = reply.headers.get("etag");
    if (old?.version === version) return this.record({ ...old, etag });

    const modified = Date.parse(reply.headers.get("last-modified") ?? "");
    const publishedAt = new Date(modified || Date.now())
      .toISOString()
      .slice(0, 10);
    await this.write(version, body);
    await this.record({
      format: 1,
      version,
      sizeBytes: body.length,
      publishedAt,
      etag,
    });
    if (old) await rm(this.pathOf(old), { force: true });
  }

  private async bodyOf(reply: Response, signal: AbortSignal): Promise<Buffer> {
    if (!reply.ok || !reply.body) {
      await reply.body?.cancel();
      throw new Error(`The source answered ${reply.status}.`);
    }
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of Readable.fromWeb(reply.body, { signal })) {
      size += chunk.length;
      if (size > this.options.maxBytes)
        throw new Error(`The file is over ${this.options.maxBytes} bytes.`);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }

  private record(copy: Omit<Copy, "checkedAt">): Promise<void> {
    return this.write(
      "copy.json",
      JSON.stringify({ ...copy, checkedAt: Date.now() }),
    );
  }

  private async write(name: string, content: Buffer | string): Promise<void> {
    await mkdir(this.folder, { recursive: true });
    const partial = join(this.folder, `${randomUUID()}.part`);
    await writeFile(partial, content, { flush: true });
    await rename(partial, join(this.folder, name));
  }
}
