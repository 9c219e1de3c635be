import Constants from 'expo-constants';
import { router } from 'expo-router';
import { t } from 'i18next';
import { ScrollView } from 'react-native';
import { useSettings } from '@/hooks/queries/settings';
import { useFormat } from '@/hooks/useFormat';
import { Card, Section } from '../ui/Card';
import { layout } from '../ui/layout';
import { listStyles } from '../ui/List';
import { TabScreen } from '../ui/TabScreen';
import { Text } from '../ui/Text';
import { BackupSection } from './BackupSection';
import { MenuRow } from './MenuRow';

export function MoreScreen() {
  const format = useFormat();
  const settings = useSettings();
  const rows = [
    ['currency', 'cash-outline', settings.currency],
    ['measures', 'beaker-outline', t(`measures.${format.numberStyle.system}`)],
    [
      'defaultHourlyRate',
      'time-outline',
      format.money(settings.rateGiven ? settings.defaultHourlyRate : null),
    ],
    ['defaultLowThreshold', 'trending-down-outline', format.number(settings.defaultLowThreshold)],
    ['targetMarginPercent', 'pie-chart-outline', `${format.number(settings.targetMarginPercent)}%`],
    ['priceStep', 'pricetag-outline', format.money(settings.priceStep)],
  ] as const;

  return (
    <TabScreen title={t('tab.more')}>
      <ScrollView contentContainerStyle={[listStyles.content, layout.stack]}>
        <Card>
          <MenuRow
            icon="resize"
            label={t('more.calculator')}
            onPress={() => router.navigate('/scale')}
          />
        </Card>
        <BackupSection />
        <Section title={t('settings.title')}>
          <Card>
            {rows.map(([name, icon, value]) => (
              <MenuRow
                key={name}
                {...{ icon, value }}
                label={t(`settings.${name}`)}
                onPress={() => router.navigate('/settings')}
              />
            ))}
          </Card>
        </Section>
        <Text variant="caption" tone="muted" style={layout.centred}>
          {t('more.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScrollView>
    </TabScreen>
  );
}
