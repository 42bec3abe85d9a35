import type { TextFile } from './share';

let lastDownload = '';

export function clearSharedFiles(): void {
  URL.revokeObjectURL(lastDownload);
}

/** Browsers cannot all share a file, so it is downloaded. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  clearSharedFiles();
  lastDownload = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
}
