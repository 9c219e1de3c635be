import { device } from '../device';
import { File } from './fileSystem';

/** Resolves alike whether she sends the file or closes the sheet. */
export async function shareAsync(uri) {
  if (!new File(uri).exists) throw new Error(`No permission for ${uri}`);
  if (!device.canShare) throw new Error('No app can take the file');
  device.shared.push(uri);
}
