export interface PdfViewProps {
  /** A local file. */
  uri: string;
  /** Each new object is a jump to its page. */
  jump: { page: number };
  /** 1 fits the page's width. */
  zoom: number;
  /** The reader scrolled to another page. */
  onPage(page: number): void;
  onError(): void;
}

export const MAX_ZOOM = 3;
