import AsyncStorage from '@react-native-async-storage/async-storage';

import { WIDGET_URL } from '@/constants/widget';
import { toCalendarDate } from '@/lib/domain/calendar';
import { getDaySummary } from '@/lib/domain/daySummary';
import type { WidgetPublisher } from '@/types/widget';

/** Stores what a widget would show under `dev:widget`, where end-to-end tests read it. */
export const recordingWidgetPublisher: WidgetPublisher = {
  publish(data) {
    const summary = data && getDaySummary(data.startDate, toCalendarDate(Date.now()));
    return AsyncStorage.setItem('dev:widget', JSON.stringify({ url: WIDGET_URL, data, summary }));
  },
};
