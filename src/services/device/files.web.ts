import type { DocumentPickerAsset } from 'expo-document-picker';
import type { Fill } from './files';

export async function shareFile(name: string, fill: Fill): Promise<void> {
  const pieces: BlobPart[] = [];
  await fill((piece) => void pieces.push(piece));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces, { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export const openPicked = ({ file }: DocumentPickerAsset) => file ?? new Blob();
