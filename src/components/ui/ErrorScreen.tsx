import type { Href } from 'expo-router';
import { router, SplashScreen } from 'expo-router';
import { t } from 'i18next';
import { useEffect, type ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { RestoreButton } from '../backup/RestoreButton';
import { causeOf } from '../form/failure';
import { EmptyState } from './EmptyState';
import { layout } from './layout';

function TroubleScreen(props: Omit<ComponentProps<typeof EmptyState>, 'icon'>) {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ScrollView style={layout.page} contentContainerStyle={layout.grow}>
      <EmptyState icon="alert-circle-outline" {...props} />
    </ScrollView>
  );
}

interface FailureProps {
  kind: 'crash' | 'open' | 'newer' | 'read';
  error: unknown;
  retry: () => unknown;
}

export function Failure({ kind, error, retry }: FailureProps) {
  return (
    <TroubleScreen
      title={t(`trouble.${kind}Title`)}
      line={t(`trouble.${kind}`, { cause: causeOf(error) })}
      action={{ label: t('action.retry'), onPress: retry }}
    >
      {kind !== 'newer' && <RestoreButton />}
    </TroubleScreen>
  );
}

export function NotFound({ home = '/inventory' }: { home?: Href }) {
  return (
    <TroubleScreen
      title={t('trouble.notFoundTitle')}
      line={t('trouble.notFound')}
      action={{ label: t('action.goBack'), onPress: () => router.dismissTo(home) }}
    />
  );
}
