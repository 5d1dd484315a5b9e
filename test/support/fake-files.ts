import type { Files, OutputFile, PickedFile } from '../../src/domain/files';

interface FakeFiles extends Files {
  /** What the picker returns. `null` models a user who cancels it. */
  pickedFile: PickedFile | null;
  /** Every file that was shared, oldest first. */
  sharedFiles: OutputFile[];
  /** The names of the copies that a phone would still hold in its cache. */
  temporaryFileNames: string[];
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    pickedFile: null,
    sharedFiles: [],
    temporaryFileNames: [],
    async pickFile() {
      if (files.pickedFile) files.temporaryFileNames.push(files.pickedFile.name);
      return files.pickedFile;
    },
    async shareFile(file) {
      files.sharedFiles.push(file);
      files.temporaryFileNames.push(file.name);
    },
    async deleteTemporaryFiles() {
      files.temporaryFileNames = [];
    },
  };
  return files;
}
