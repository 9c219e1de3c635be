import { useEffect, useState } from 'react';
import { openBakery } from '@/services/openBakery';
import { NewerDatabaseError } from '@/services/storage/sqlite/migrations';
import { itemsQuery } from './queries/catalog';
import { REMEMBERED, rememberedQuery } from './queries/remembered';
import { settingsQuery } from './queries/settings';
import { createQueryClient } from './queryClient';

async function start() {
  const repository = await openBakery();
  const client = createQueryClient();
  await Promise.all([
    client.fetchQuery(settingsQuery(repository)),
    client.fetchQuery(itemsQuery(repository)),
    ...REMEMBERED.map((choice) => client.fetchQuery(rememberedQuery(choice))),
  ]);
  return { repository, client };
}

type Started = Awaited<ReturnType<typeof start>>;

/** Opens the database and loads what the first screen needs. */
export function useStartUp() {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<{ started?: Started; error?: unknown }>({});

  useEffect(() => {
    start().then(
      (started) => setState({ started }),
      (error: unknown) => setState({ error }),
    );
  }, [attempt]);

  return {
    ...state,
    isNewer: state.error instanceof NewerDatabaseError,
    retry: () => setAttempt((count) => count + 1),
  };
}
