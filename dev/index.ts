import '@expo/metro-runtime';

import { startApp } from '@/lib/startApp';

import './browser/preview.css';
import { createDevCallServices } from './services/callServices';
import { createDevCoreServices } from './services/coreServices';
import { createDevExportServices } from './services/exportServices';
import { createDevNotificationServices } from './services/notificationServices';
import { createDevPlaceServices } from './services/placeServices';
import { detectRuntime } from './services/runtime';
import { createDevReminderServices } from './services/reminderServices';
import { createDevWidgetServices } from './services/widgetServices';

const runtime = detectRuntime();

startApp({
  ...createDevCoreServices(runtime),
  ...createDevCallServices(runtime),
  ...createDevExportServices(runtime),
  ...createDevNotificationServices(runtime),
  ...createDevPlaceServices(runtime),
  ...createDevReminderServices(runtime),
  ...createDevWidgetServices(runtime),
});
