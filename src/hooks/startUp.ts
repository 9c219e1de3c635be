import { createContext, useEffect, useState } from 'react';
import { openRepository, type OpenRepository } from '@/services/openRepository';
import { NewerDatabaseError } from '@/services/storage/sqlite/migrations';
import { noteWork } from './exportHistory';
import { itemsQuery } from './queries/catalog';
import { REMEMBERED, rememberedQuery } from './queries/remembered';
import { settingsQuery } from './queries/settings';
import { createQueryClient } from './queryClient';
import { useRequiredContext } from './useRequiredContext';

async function start(open?: OpenRepository) {
  const repository = await openRepository(open);
  const client = createQueryClient();
  client.getMutationCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') noteWork(client);
  });
  await Promise.all([
    client.fetchQuery(settingsQuery(repository)),
    client.fetchQuery(itemsQuery(repository)),
    ...REMEMBERED.map((choice) => client.fetchQuery(rememberedQuery(choice))),
  ]).catch(async (error: unknown) => {
    await repository.close();
    throw error;
  });
  return { repository, client };
}

type Started = Awaited<ReturnType<typeof start>>;

/** Opens the database and loads what the first screen needs. */
export function useStartUp() {
  const [attempt, setAttempt] = useState<{ open?: OpenRepository }>({});
  const [state, setState] = useState<{ started?: Started; error?: unknown }>({});

  useEffect(() => {
    start(attempt.open).then(
      (started) => setState({ started }),
      (error: unknown) => setState({ error }),
    );
  }, [attempt]);

  function restart() {
    setState({});
    setAttempt({ open: state.started?.repository });
  }

  return { ...state, isNewer: state.error instanceof NewerDatabaseError, restart };
}

/** Reads the database again and draws every screen afresh. */
export const RestartContext = createContext<(() => unknown) | null>(null);

export const useRestart = () => useRequiredContext(RestartContext);
