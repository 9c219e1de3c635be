import { router, useNavigation, useRoute, type Href } from 'expo-router';
import { useRef } from 'react';

/** Closes this screen once, with any that was opened over it while it waited for a save. */
export function useClose(home: Href) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const closed = useRef(false);

  /** `next` takes the screen's place. So does its tab, where it was opened by its address. */
  function close(next?: Href) {
    const { routes = [], index = 0 } = navigation.getState() ?? {};
    const place = routes.findIndex((route) => route.key === key);
    // A screen stays under the finger while it slides away.
    if (closed.current || place < 0) return;
    closed.current = true;

    const successor = next ?? (place === 0 ? home : undefined);
    const count = index - place + (successor ? 0 : 1);
    if (count > 0) router.dismiss(count);
    if (successor) router.replace(successor);
  }

  return { close, isClosed: () => closed.current };
}
