import AsyncStorage from '@react-native-async-storage/async-storage';

// Only view choices live here, so a failure costs nothing but the choice.

export const recall = (key: string) => AsyncStorage.getItem(key).catch(() => null);

export const remember = (key: string, value: string) =>
  AsyncStorage.setItem(key, value).catch(() => {});
