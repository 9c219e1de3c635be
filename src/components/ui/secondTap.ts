import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Whether this tap is the second of a double tap. It must be told of every tap. */
export function isSecondTap({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent) {
  const first = last;
  last = { timestamp, pageX, pageY };
  return (
    timestamp - first.timestamp < WITHIN_MS &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < WITHIN_POINTS
  );
}
