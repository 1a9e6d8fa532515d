import type { ComponentType, ReactNode } from 'react';

import type { AuthClient } from './account';
import type { CallServices } from './calls';
import type { Database } from './database';
import type { ExportServices } from './export';
import type { FileStore, MediaStore, PhotoPicker } from './media';
import type { NotificationServices } from './notifications';
import type { PlaceServices } from './places';
import type { ReminderServices } from './reminders';
import type { WidgetServices } from './widget';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
  /** The control that opens the picker. */
  children: ReactNode;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface CoreServices {
  auth: AuthClient;
  database: Database;
  fileStore: FileStore;
  mediaStore: MediaStore;
  photoPicker: PhotoPicker;
  DatePicker: ComponentType<DatePickerProps>;
  /** Shows a system dialog; resolves with whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** Everything that an entry point hands to `startApp`. */
export type AppServices = CoreServices &
  CallServices &
  ExportServices &
  NotificationServices &
  PlaceServices &
  ReminderServices &
  WidgetServices;
