import { memo } from 'react';

import { AppText } from '@/components/shared/AppText';
import { formatClockTime, formatDayHeading } from '@/lib/domain/calendar';
import { useToday } from '@/lib/stores/clockStore';
import type { SeparatorItem } from '@/types/chat';

export const SeparatorRow = memo(function SeparatorRow({
  date,
  startedAt,
}: Pick<SeparatorItem, 'date' | 'startedAt'>) {
  const today = useToday();
  const time = formatClockTime(startedAt);
  return (
    <AppText variant="caption" color="textTertiary" className="px-4 pb-3 pt-2 text-center">
      {date ? `${formatDayHeading(date, today)} · ${time}` : time}
    </AppText>
  );
});
