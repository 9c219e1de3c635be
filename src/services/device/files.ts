import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type Fill = (write: (piece: string) => Promise<void> | void) => Promise<void>;

export async function shareFile(name: string, fill: Fill): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await fill((piece) => file.write(piece, { append: true }));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function openPicked({ uri }: DocumentPickerAsset): Pick<Blob, 'size' | 'arrayBuffer'> {
  return new File(uri);
}
