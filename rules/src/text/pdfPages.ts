type TextChunk = { items: { str?: string; hasEOL?: boolean }[] };

/** The part of a pdf.js document that is needed here. The server and the app each bring their own pdf.js. */
type OpenPdf = {
  numPages: number;
  getPage(number: number): Promise<{
    streamTextContent(): {
      getReader(): { read(): Promise<{ value?: TextChunk }> };
    };
    cleanup(): unknown;
  }>;
};

/** Each page's text, as one line. */
export async function readPageTexts(
  pdf: OpenPdf,
  afterPage: (number: number) => unknown,
): Promise<string[]> {
  const pages: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    // pdf.js's `getTextContent` loops over this stream with `for await`, which Safari can't do.
    const reader = page.streamTextContent().getReader();
    let text = "";
    for (let chunk; (chunk = (await reader.read()).value);)
      for (const { str = "", hasEOL } of chunk.items)
        text += hasEOL ? `${str} ` : str;
    pages.push(text.replace(/\s+/g, " ").trim());
    page.cleanup();
    await afterPage(number);
  }
  return pages;
}
