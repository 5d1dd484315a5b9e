import type { Files, OutputFile, PickedFile } from '../domain/files';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The subdirectory of the cache into which expo-document-picker copies, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

async function deleteCacheDirectory(name: string): Promise<void> {
  const { Directory, Paths } = await import('expo-file-system');
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

async function pickFile(): Promise<PickedFile | null> {
  const { getDocumentAsync } = await import('expo-document-picker');
  const { File } = await import('expo-file-system');
  await deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  // No `type` filter: Android's document providers disagree on the MIME types of CSV and JSON.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  // `asset.size` is optional on Android, so the size comes from the cached copy.
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

async function shareFile({ name, mimeType, text }: OutputFile): Promise<void> {
  const { File, Paths } = await import('expo-file-system');
  const { shareAsync } = await import('expo-sharing');
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  // The file stays: on Android the receiving app may read it after `shareAsync` has resolved.
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function deleteTemporaryFiles(): Promise<void> {
  await deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  await deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}

/** This module is on the start-up path, so each function imports its Expo modules on first use. */
export const files: Files = { pickFile, shareFile, deleteTemporaryFiles };
