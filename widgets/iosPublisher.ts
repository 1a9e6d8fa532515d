import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import { colors } from '@/constants/colors';
import { getDayCountGradient } from '@/constants/dayCount';
import { WIDGET_NAME, WIDGET_URL, widgetText } from '@/constants/widget';
import { listDaySummaries } from '@/lib/domain/daySummary';
import type { DaySummary, WidgetData, WidgetPublisher } from '@/types/widget';

import { encodeAvatarImage } from './avatarImage';
import { IosWidget, type IosAvatar, type IosWidgetProps } from './IosWidget';

/** WidgetKit renders every entry in advance, within the extension's memory limit. */
const TIMELINE_DAY_COUNT = 45;

const avatarColors = { me: colors.accent, partner: colors.partner };

/** Replaces the avatar's file in the directory that the app shares with the extension. */
async function storeAvatar(data: WidgetData | null, role: 'me' | 'partner'): Promise<IosAvatar> {
  const avatar = { initial: data?.[role].initial ?? '', color: avatarColors[role] };
  const base64 = await encodeAvatarImage(data?.[role].imageUri ?? null);
  const file = new File(widgetsDirectory, `${role}.jpg`);
  if (file.exists) file.delete();
  if (!base64) return avatar;
  file.write(base64, { encoding: 'base64' });
  return { ...avatar, imageUri: file.uri };
}

function createProps(avatars: IosAvatar[], summary?: DaySummary): IosWidgetProps {
  const theme = {
    title: colors.textPrimary,
    caption: colors.textSecondary,
    initial: colors.onAccent,
    progress: summary?.isMilestoneDay ? colors.meals : colors.accent,
    gradient: [...getDayCountGradient(summary?.isMilestoneDay ?? false)],
  };
  return { url: WIDGET_URL, text: widgetText, theme, avatars, ...(summary && { summary }) };
}

export function createIosPublisher(): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    async publish(data) {
      const avatars = await Promise.all([storeAvatar(data, 'me'), storeAvatar(data, 'partner')]);
      if (!data) return widget.updateSnapshot(createProps(avatars));
      widget.updateTimeline(
        listDaySummaries(data.startDate, Date.now(), TIMELINE_DAY_COUNT).map(
          ({ midnight, summary }) => ({ date: midnight, props: createProps(avatars, summary) }),
        ),
      );
    },
  };
}
