export const more = {
  more: { calculator: 'Cake size calculator', version: 'Bakery Cost Planner {{version}}' },
  settings: {
    title: 'Settings',
    saved: 'Settings saved',
    currency: 'Currency symbol',
    measures: 'Measures',
    defaultHourlyRate: 'Default hourly rate',
    defaultLowThreshold: 'Default low threshold',
    targetMarginPercent: 'Target margin',
    priceStep: 'Round prices up to',
    hint: {
      currency: 'Up to 3 characters. Amounts are not converted.',
      measures: 'The units offered first, and the size of a new cup, spoon or pint.',
      defaultHourlyRate: 'New orders start with this rate.',
      defaultLowThreshold: 'New items start with this, in their own base unit.',
      targetMarginPercent: 'The share of a suggested price that you keep.',
      priceStep: 'A suggested price is a multiple of this.',
    },
  },
} as const;
