export interface PdfViewProps {
  /** A local file. */
  uri: string;
  /** Each new object is a jump to its page. A browser also marks the text that `found` matches. */
  jump: { page: number; found?: RegExp };
  /** 1 fits the page's width. */
  zoom: number;
  /** The reader scrolled to another page. */
  onPage(page: number): void;
  onError(): void;
}

export const MAX_ZOOM = 3;
