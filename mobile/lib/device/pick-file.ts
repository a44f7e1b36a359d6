import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

interface PickedFile {
  name: string;
  /** Absent when the file is over the limit, in which case it was never read. */
  bytes: Uint8Array | undefined;
}

/** Resolves with nothing if the user cancels. */
export async function pickFile(mostBytes: number): Promise<PickedFile | undefined> {
  // Phones have no agreed type for OFX, QFX or QBO, and a filter would grey those files out.
  const [asset] = (await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return undefined;
  const copy = new File(asset.uri);
  try {
    return { name: asset.name, bytes: (asset.size ?? copy.size) > mostBytes ? undefined : await copy.bytes() };
  } finally {
    // The picker's copy is not encrypted.
    if (copy.exists) copy.delete();
  }
}
