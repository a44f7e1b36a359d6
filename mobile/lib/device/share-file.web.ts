import type * as OnPhone from "./share-file";

const downloads = new Set<string>();

export const clearSharedFiles: typeof OnPhone.clearSharedFiles = () => {
  for (const address of downloads) URL.revokeObjectURL(address);
  downloads.clear();
};

export const shareCsv: typeof OnPhone.shareCsv = async (fileName, text) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "text/csv;charset=utf-8" }));
  link.download = fileName;
  downloads.add(link.href);
  link.click();
};
