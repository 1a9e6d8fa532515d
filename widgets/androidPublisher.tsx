import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { WIDGET_NAME } from '@/constants/widget';
import { toCalendarDate } from '@/lib/domain/calendar';
import type { WidgetAvatar, WidgetData, WidgetPublisher } from '@/types/widget';

import { AndroidWidget } from './AndroidWidget';
import { encodeAvatarImage } from './avatarImage';

const STORAGE_KEY = 'widget:v1';

/** Embeds the photo, because Android may purge the cache directory that holds the original. */
async function embedAvatar({ initial, imageUri }: WidgetAvatar): Promise<WidgetAvatar> {
  const base64 = await encodeAvatarImage(imageUri);
  return { initial, imageUri: base64 && `data:image/jpeg;base64,${base64}` };
}

async function storeData(data: WidgetData | null): Promise<void> {
  if (!data) return AsyncStorage.removeItem(STORAGE_KEY);
  const [me, partner] = await Promise.all([embedAvatar(data.me), embedAvatar(data.partner)]);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...data, me, partner }));
}

/** Reads only storage and the clock: in a headless task no store, account or network exists. */
async function renderStoredWidget(widgetInfo: WidgetInfo) {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  const data = json ? (JSON.parse(json) as WidgetData) : null;
  return <AndroidWidget data={data} today={toCalendarDate(Date.now())} size={widgetInfo} />;
}

/** Call this while the entry module loads: Android starts the task without mounting the app. */
export function createAndroidPublisher(): WidgetPublisher {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderStoredWidget(widgetInfo)),
  );
  return {
    async publish(data) {
      await storeData(data);
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredWidget });
    },
    requestPin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
  };
}
