import { execFile, type ExecFileException } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";
import type Sharp from "sharp";

// `shrinkApart` hands the text of the next two functions to another process, so they use nothing from outside themselves.

export function restrict(sharp: typeof Sharp): typeof Sharp {
  sharp.cache(false);
  sharp.concurrency(1);
  // Only the decoders that a camera's output needs ever see an upload.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({
    operation: [
      "VipsForeignLoadJpeg",
      "VipsForeignLoadPng",
      "VipsForeignLoadWebp",
    ],
  });
  return sharp;
}

/** An upright JPEG no longer than `edge`. Encoding it afresh leaves out all metadata, location included. */
export function shrink(
  sharp: typeof Sharp,
  file: string,
  edge: number,
): Promise<Buffer> {
  return sharp(file, { autoOrient: true, failOn: "error" })
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
}

const unreadable = 65;

/**
 * Runs `shrink` in a process of its own. In this one, each thread that has decoded a large photo
 * would keep up to 90 MB for good. Resolves to nothing if the photo can't be read.
 */
export async function shrinkApart(
  file: string,
  edge: number,
): Promise<Buffer | undefined> {
  const script = `
    const sharp = (${restrict})(require(process.argv[1]));
    (${shrink})(sharp, process.argv[2], ${edge}).then(
      (jpeg) => process.stdout.write(jpeg),
      () => process.exit(${unreadable}),
    );`;
  const sharpPath = createRequire(import.meta.url).resolve("sharp");
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ["--eval", script, sharpPath, file],
      {
        encoding: "buffer",
        maxBuffer: edge * edge * 4,
        timeout: 60_000,
      },
    );
    return stdout;
  } catch (error) {
    const { code, killed } = error as ExecFileException;
    if (code === unreadable || killed) return undefined;
    throw error;
  }
}
