import { MemoryList } from '@/components/memories/MemoryList';
import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { formatYearsAgo } from '@/lib/domain/memories';
import { useToday } from '@/lib/stores/clockStore';
import { useOnThisDay } from '@/lib/stores/memoryStore';

export default function OnThisDayScreen() {
  const list = useOnThisDay('complete');
  const today = useToday();
  return (
    <Screen hue="accent">
      <TitleBar title="on this day" navigation="back" />
      <MemoryList
        list={list}
        order="desc"
        formatHeading={(date) => `${formatYearsAgo(date, today)} · ${formatCalendarDate(date)}`}
        empty={{
          icon: 'hourglass-outline',
          hue: 'accent',
          title: 'Nothing from this day yet',
          message: 'What you log today will be here a year from now.',
        }}
      />
    </Screen>
  );
}
