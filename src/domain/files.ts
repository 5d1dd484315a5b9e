export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to `null` when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet on a phone and starts a download in a browser. */
  shareFile(file: OutputFile): Promise<void>;
  /** Removes the temporary copies that exporting and importing leave behind. */
  deleteTemporaryFiles(): Promise<void>;
}
