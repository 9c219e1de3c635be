// First, so that SQLite's worker loads while the router starts.
import 'expo-sqlite';
import 'expo-router/entry';
// @ts-expect-error react-native-web ships no types.
import { InteractionManager } from 'react-native-web';

// Lists then fill on a timer. Otherwise they wait for an idle callback, which after a tap Chromium
// can hold back until the next frame, however long that takes.
InteractionManager.setDeadline(50);
