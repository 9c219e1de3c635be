import type { ErrorBoundaryProps } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { DEFAULT_SETTINGS } from '@/domain/records';
import { phoneFormat } from '@/hooks/useFormat';
import { Failure } from '../ui/ErrorScreen';
import { AppFrame } from './AppFrame';

/** A failure that takes the place of the whole app. */
export function RootFailure(props: ComponentProps<typeof Failure>) {
  // Her currency is in the database, and no price is shown here.
  const [format] = useState(() => phoneFormat(DEFAULT_SETTINGS));
  return (
    <AppFrame format={format} restart={props.retry}>
      <Failure {...props} />
    </AppFrame>
  );
}

export function Crash({ error, retry }: ErrorBoundaryProps) {
  return <RootFailure kind="crash" error={error} retry={retry} />;
}
