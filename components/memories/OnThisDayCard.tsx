import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { formatYearsAgo, selectHighlights } from '@/lib/domain/memories';
import { useToday } from '@/lib/stores/clockStore';
import { useOnThisDay } from '@/lib/stores/memoryStore';

import { getMemoryIcon } from './MemoryThumbnail';

const PHOTO_COUNT = 3;

export function OnThisDayCard() {
  const { memories } = useOnThisDay('preview');
  const today = useToday();
  const [leadMemory] = memories;
  if (!leadMemory) return null;
  const photoMemories = selectHighlights(
    memories.filter(({ photoPath }) => photoPath),
    PHOTO_COUNT,
  );
  return (
    <Surface onPress={() => router.push('/on-this-day')}>
      <AppText variant="label">On this day</AppText>
      {photoMemories.length > 0 && (
        <View className="h-32 flex-row gap-1.5">
          {photoMemories.map(
            ({ id, photoPath }, index) =>
              photoPath && (
                <Photo
                  key={id}
                  photo={photoPath}
                  className={`rounded-inner ${index === 0 ? 'flex-[2]' : 'flex-1'}`}
                />
              ),
          )}
        </View>
      )}
      <SummaryRow
        leading={<IconTile {...getMemoryIcon(leadMemory)} />}
        title={leadMemory.title}
        subtitle={`${formatYearsAgo(leadMemory.date, today)} today`}
      />
    </Surface>
  );
}
