import { Platform } from 'react-native';
import { device } from '../device';
import { copyFile, Paths } from './fileSystem';

// Android copies into Expo Go's cache, and iOS into the project's own.
const CACHE = Platform.OS === 'android' ? 'file:///expo-go/cache' : Paths.cache.uri;

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  const { picked } = device;
  if (!picked) return { canceled: true, assets: null };

  let uri = picked.replace(/^file:/, 'content:');
  if (copyToCacheDirectory || Platform.OS === 'ios') {
    uri = `${copyToCacheDirectory ? CACHE : 'file:///tmp'}/DocumentPicker/copy.json`;
    copyFile(picked, uri);
  }
  const size = device.files.get(picked).length;
  return { canceled: false, assets: [{ uri, name: picked.split('/').at(-1), size }] };
}
