/** The state of the phone that the native stand-ins read and write. */
export const device = {};

export const resetDevice = () =>
  Object.assign(device, {
    database: null,
    /** Those that take over from a damaged one, by name. */
    laterDatabases: new Map(),
    /** SQL that matches this fails, as on a full disk. */
    failOn: null,
    /** How long each SQL statement takes. */
    lagMs: 0,
    locale: { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.', currencySymbol: '$' },
    /** Text by address. An error stands for a file that is listed but cannot be read. */
    files: new Map(),
    /** Room for files. */
    freeBytes: Infinity,
    /** The most that one native call has read of a file. */
    largestRead: 0,
    /** The file that she will choose; null closes the picker. */
    picked: null,
    shared: [],
    canShare: true,
    /** Android's date or time dialog, while one is open. */
    dateDialog: null,
  });
