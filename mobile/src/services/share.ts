import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

const outbox = (): Directory => new Directory(Paths.cache, 'shared');

/** A shared file outlives its sheet, since the receiving app may read it late. Call this on sign-out. */
export function clearSharedFiles(): void {
  if (outbox().exists) outbox().delete();
}

/** Opens the share sheet with a file that `fill` writes. It replaces the one shared before. */
export async function shareNewFile(
  { name, mimeType }: Omit<TextFile, 'text'>,
  fill: (file: File) => void | Promise<void>,
): Promise<void> {
  clearSharedFiles();
  outbox().create();
  const file = new File(outbox(), name);
  await fill(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function shareFile(content: TextFile): Promise<void> {
  return shareNewFile(content, (file) => {
    file.create();
    // As bytes, so that no conversion on the way to native code drops a byte order mark.
    file.write(new TextEncoder().encode(content.text));
  });
}
