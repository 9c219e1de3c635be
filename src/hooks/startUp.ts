import { useEffect, useState } from 'react';
import { NewerDatabaseError } from '@/services/storage/sqlite/migrations';
import { connect, type Bakery } from './bakery';
import { heldItems } from './catalog';
import { REMEMBERED, rememberedQuery } from './remembered';
import { settingsQuery } from './settings';

async function start(): Promise<Bakery> {
  const bakery = await connect();
  const { client } = bakery;
  await Promise.all([
    client.fetchQuery(settingsQuery(bakery)),
    heldItems.load(bakery),
    ...REMEMBERED.map((choice) => client.fetchQuery(rememberedQuery(choice))),
  ]);
  return bakery;
}

/** Opens the database and loads what the first screen needs. */
export function useStartUp() {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<{ bakery?: Bakery; error?: unknown }>({});

  useEffect(() => {
    start().then(
      (bakery) => setState({ bakery }),
      (error: unknown) => setState({ error }),
    );
  }, [attempt]);

  return {
    ...state,
    isNewer: state.error instanceof NewerDatabaseError,
    retry: () => setAttempt((count) => count + 1),
  };
}
