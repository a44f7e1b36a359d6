import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const sharedFolder = () => new Directory(Paths.cache, "shared");

/** Opens the share sheet on a CSV file. The name may hold a user's text, such as a vehicle's name. */
export async function shareCsv(fileName: string, text: string): Promise<void> {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, fileName.replace(/[^\w.À-ÿ-]+/g, "-"));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

/**
 * Exports are not encrypted, so call this at start and on sign-out. It cannot be done right after sharing: on Android,
 * `shareAsync` can return before the other app has read the file.
 */
export function clearSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
