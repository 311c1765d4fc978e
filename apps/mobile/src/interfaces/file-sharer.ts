export interface SharedFile {
  /** A name with an extension and without a directory. */
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FileSharer {
  /** Shows the system share sheet. Resolves also when the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Shows the file in the system viewer. Rejects if no installed app handles `mimeType`. */
  openFile(file: SharedFile): Promise<void>;
}
