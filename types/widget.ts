import type { CalendarDate } from './records';

export interface WidgetAvatar {
  initial: string;
  /** A local URI of the photo; `null` shows `initial`. */
  imageUri: string | null;
}

/** What a widget needs to draw any date without the app. */
export interface WidgetData {
  startDate: CalendarDate;
  me: WidgetAvatar;
  partner: WidgetAvatar;
}

/** What Home's D-day card and the widgets show on one date. */
export interface DaySummary {
  dayCount: number;
  startDateText: string;
  milestoneTitle: string;
  milestoneTiming: string;
  milestoneFraction: number;
  isMilestoneDay: boolean;
}

export interface WidgetPublisher {
  /** `null` is "no couple", and also deletes the stored avatars. */
  publish(data: WidgetData | null): Promise<void>;
  /** Opens the launcher's prompt to add the widget; resolves with `false` if it has none. */
  requestPin?(): Promise<boolean>;
}

export interface WidgetServices {
  widgetPublisher: WidgetPublisher;
}
