export interface PickedFile {
  uri: string;
  name: string;
  /** Null if the document provider does not report it. */
  sizeBytes: number | null;
}

export interface FilePicker {
  /** Shows the system file picker. Resolves to null if the user dismisses it. */
  pickFile(): Promise<PickedFile | null>;
  /** Decodes the file as UTF-8, once. Resolves to null, without reading it, if it exceeds `maxSizeBytes`. */
  readText(file: PickedFile, maxSizeBytes: number): Promise<string | null>;
}
