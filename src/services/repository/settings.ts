import { DEFAULT_SETTINGS, type Settings } from '@/domain/records';
import { settings as settingsSchema } from '@/schemas/records';
import { accept } from '@/schemas/refusal';
import type { Context } from './context';

export const settingsRow = (settings: Settings) => ({ id: 'settings', ...settings });

export async function getSettings({ tables }: Context): Promise<Settings> {
  const [row = settingsRow(DEFAULT_SETTINGS)] = await tables.find('settings');
  const { id: _id, ...settings } = row;
  return settings;
}

export const saveSettings = ({ tables }: Context, settings: Settings) =>
  tables.put('settings', [settingsRow(accept(settingsSchema, settings))]);

/** Gives a new bakery the phone's currency, once, so that travel never changes it. */
export async function startSettings({ tables }: Context, phoneCurrency: string | null) {
  if ((await tables.count('settings')) > 0) return;
  const fits = phoneCurrency && phoneCurrency.length <= 3;
  const currency = fits ? phoneCurrency : DEFAULT_SETTINGS.currency;
  await tables.put('settings', [settingsRow({ ...DEFAULT_SETTINGS, currency })]);
}

/** The first hourly rate that she types becomes the default. */
export async function keepFirstRate(context: Context, defaultHourlyRate: number) {
  const settings = await getSettings(context);
  if (!settings.rateGiven)
    await saveSettings(context, { ...settings, defaultHourlyRate, rateGiven: true });
}
