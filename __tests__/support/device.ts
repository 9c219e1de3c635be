/** The state of the phone that the native stand-ins read and write. */
export const device = {};

export const resetDevice = () =>
  Object.assign(device, {
    database: null,
    /** SQL that matches this fails, as on a full disk. */
    failOn: null,
    /** How long each SQL statement takes. */
    lagMs: 0,
    locale: { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.', currencySymbol: '$' },
    files: new Map(),
    picked: null,
    shared: [],
  });
