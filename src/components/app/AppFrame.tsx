import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { RestartContext } from '@/hooks/startUp';
import { FormatContext } from '@/hooks/useFormat';
import type { Format } from '@/i18n/format';
import { DialogHost } from '../ui/Dialog';
import { KeyboardProvider } from '../ui/keyboard';
import { ToastHost } from '../ui/Toast';

interface Props {
  format: Format;
  restart: () => unknown;
  children: ReactNode;
}

/** What every screen stands in, whether or not the database has opened. */
export function AppFrame({ format, restart, children }: Props) {
  return (
    <RestartContext value={restart}>
      <FormatContext value={format}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          {children}
          <DialogHost />
          <ToastHost />
        </KeyboardProvider>
      </FormatContext>
    </RestartContext>
  );
}
