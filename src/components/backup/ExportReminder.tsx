import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useExportReminder } from '@/hooks/exportHistory';
import { useFormat } from '@/hooks/useFormat';
import { colors, radii, space } from '@/theme';
import { Notice } from '../ui/Notice';

export function ExportReminder() {
  const format = useFormat();
  const since = useExportReminder();
  return since && <Notice meaning="info" text={t('backup.reminder', { day: format.day(since) })} />;
}

/** Marks the tab that holds the reminder. */
export function ReminderDot() {
  return useExportReminder() && <View testID="export-reminder-dot" style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    marginLeft: space.sm + space.xs,
    width: space.sm,
    height: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.info,
  },
});
