/** Equals the `name` of both widgets in widgets/plugins.json. */
export const WIDGET_NAME = 'DayCount';

/** The link that a tap on a widget opens: Home. */
export const WIDGET_URL = 'twofold:///';

export const widgetText = {
  unlinkedTitle: 'Link your partner',
  unlinkedMessage: 'Your days together will show here.',
} as const;
