import { phoneLocale } from '@/services/device/locale';

let mockLocale;
jest.mock('expo-localization', () => ({ getLocales: () => [mockLocale] }));

test.each([
  ['en-GB', 'DE', ',', '.'],
  ['de-DE', 'US', '.', ','],
])(
  'an iPhone in %s with region %s reports “%s”, but reads the “%s” that it prints',
  (languageTag, regionCode, decimalSeparator, mark) => {
    mockLocale = { languageTag, regionCode, decimalSeparator };
    expect(phoneLocale()).toMatchObject({ mark, region: regionCode });
  },
);
