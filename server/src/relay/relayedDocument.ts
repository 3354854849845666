import type { ListedDocument } from "@toolbox/rules/api";
import type { Checked, Copy, Mirror } from "./mirror";
import { readPageTexts } from "./pdf";
import type { DocumentSource } from "./sources";

/** One document of the library: its mirror, its line in the index and its text. */
export class RelayedDocument {
  private text?: { version: string; pages: Promise<string[]> };

  constructor(
    readonly source: DocumentSource,
    readonly mirror: Mirror,
  ) {}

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
        pages: readPageTexts(this.mirror.pathOf(copy)),
      };
    try {
      return await this.text.pages;
    } catch (error) {
      this.text = undefined;
      throw error;
    }
  }
}
