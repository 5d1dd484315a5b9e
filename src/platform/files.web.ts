// A static import: a browser opens the picker only while the tap's user activation lasts.
import { getDocumentAsync } from 'expo-document-picker';

import type { Files, OutputFile, PickedFile } from '../domain/files';

/** The object URL of the latest export. No event reports the end of a download, so it is kept. */
let exportUrl: string | null = null;

function revokeExportUrl(): void {
  if (exportUrl) URL.revokeObjectURL(exportUrl);
  exportUrl = null;
}

async function pickFile(): Promise<PickedFile | null> {
  // `base64` defaults to true, which would read the file before its size is checked.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  const { file } = asset;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

async function shareFile({ name, mimeType, text }: OutputFile): Promise<void> {
  revokeExportUrl();
  exportUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  const link = document.createElement('a');
  link.href = exportUrl;
  link.download = name;
  link.click();
}

export const files: Files = {
  pickFile,
  shareFile,
  deleteTemporaryFiles: async () => revokeExportUrl(),
};
