import { readFile } from "node:fs/promises";
import type { ListedDocument } from "@toolbox/rules/api";
import {
  digest,
  Mirror,
  type Checked,
  type Copy,
  type MirrorOptions,
} from "./mirror";
import { checkedPagesOf, pagesOf } from "./pdf";
import type { DocumentSource } from "./sources";

/** One document of the library: its mirror, its line in the index and its text. */
export class RelayedDocument {
  private text?: { version: string; pages: Promise<string[]> };
  readonly mirror: Mirror;

  constructor(
    readonly source: DocumentSource,
    options: Omit<MirrorOptions, "accept">,
  ) {
    this.mirror = new Mirror({
      ...options,
      accept: (file) => this.accept(file),
    });
  }

  /** A new version is read whole before it replaces the copy. */
  private async accept(file: Buffer): Promise<Buffer> {
    const version = digest(file);
    if (this.text?.version !== version)
      this.text = {
        version,
        pages: Promise.resolve(await checkedPagesOf(file)),
      };
    return file;
  }

  listing({ copy, stale }: Checked): ListedDocument {
    const { id, title } = this.source;
    return {
      id,
      title,
      version: copy?.version ?? "",
      publishedAt: copy?.publishedAt ?? null,
      url: `/documents/${id}/file`,
      sizeBytes: copy?.sizeBytes ?? 0,
      stale,
    };
  }

  /** Extracted once for each version, however many phones ask at once. */
  async pages(copy: Copy): Promise<string[]> {
    if (this.text?.version !== copy.version)
      this.text = {
        version: copy.version,
        pages: readFile(this.mirror.pathOf(copy)).then(pagesOf),
      };
    try {
      return await this.text.pages;
    } catch (error) {
      this.text = undefined;
      throw error;
    }
  }
}
