import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** Replaces RxDB's default hash function, which needs `crypto.subtle`: Hermes has none. */
export async function computeSha256(input: string | ArrayBuffer | Blob): Promise<string> {
  // RxDB passes binary input only for attachments, which no schema declares.
  if (typeof input !== 'string') throw new TypeError('computeSha256: input must be a string');
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, input);
}
