import { extractText } from 'unpdf';

/** Returns the text of each page, with every run of white space as one space. */
export async function extractPageTexts(pdf) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
