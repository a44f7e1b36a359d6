import { getDocumentAsync } from "expo-document-picker";
import type { pickFile as onPhone } from "./pick-file";

export const pickFile: typeof onPhone = async (mostBytes) => {
  const [asset] = (await getDocumentAsync({ type: "*/*", base64: false })).assets ?? [];
  if (!asset?.file) return undefined;
  const { file, name, uri } = asset;
  URL.revokeObjectURL(uri);
  return { name, bytes: file.size > mostBytes ? undefined : new Uint8Array(await file.arrayBuffer()) };
};
