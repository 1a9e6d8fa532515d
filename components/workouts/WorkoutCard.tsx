import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { getMemberColor } from '@/components/shared/Avatar';
import { Icon } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { Pill } from '@/components/shared/Pill';
import { Surface } from '@/components/shared/Surface';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { formatDistance, workoutTypeLabels } from '@/lib/domain/workouts';
import type { Member } from '@/types/account';
import type { Cheer, Workout } from '@/types/workouts';

import { workoutIcons } from './workoutIcons';

interface WorkoutCardProps {
  workout: Workout;
  author: Member;
  cheers?: Cheer[];
  onCheer(workout: Workout): void;
}

/** Returns the distinct emoji, followed by the latest text. */
function summarizeCheers(cheers: Cheer[]): string {
  const emoji = [...new Set(cheers.map((cheer) => cheer.emoji ?? ''))].join('');
  const text = cheers.filter((cheer) => cheer.text).at(-1)?.text ?? '';
  return `${emoji} ${text}`.trim();
}

export const WorkoutCard = memo(function WorkoutCard({
  workout,
  author,
  cheers = [],
  onCheer,
}: WorkoutCardProps) {
  const { id, type, durationMin, distanceKm, note, photoPath } = workout;
  const isMine = author.role === 'me';
  const cheerSummary = summarizeCheers(cheers);
  const ownRecord = isMine ? workout : cheers.at(-1);
  return (
    <Surface className="grow gap-2 p-3.5">
      <Pressable
        role="button"
        onPress={() => router.push(`/workouts/${id}`)}
        className="grow gap-0.5 active:opacity-70"
      >
        {photoPath && <Photo photo={photoPath} className="mb-2 h-20 rounded-inner" />}
        <View className="flex-row items-center gap-1.5">
          <Icon name={workoutIcons[type]} color={getMemberColor(author)} size={15} />
          <AppText
            aria-label={`${author.displayName}: ${workoutTypeLabels[type]}`}
            variant="secondary"
            color="textSecondary"
          >
            {workoutTypeLabels[type]}
          </AppText>
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <AppText variant="statistic">{durationMin}</AppText>
          <AppText variant="caption" color="textSecondary">
            {distanceKm ? `min · ${formatDistance(distanceKm)}` : 'min'}
          </AppText>
        </View>
        {note ? (
          <AppText variant="caption" color="textTertiary" numberOfLines={2}>
            {note}
          </AppText>
        ) : null}
      </Pressable>
      {isMine && cheerSummary !== '' && <Pill label={cheerSummary} color="partner" />}
      {!isMine && (
        <Pill
          label={cheerSummary || 'Cheer'}
          icon={cheerSummary ? undefined : 'happy-outline'}
          color="accent"
          accessibilityLabel={cheerSummary ? `Cheer again. You sent ${cheerSummary}` : 'Cheer'}
          onPress={() => onCheer(workout)}
        />
      )}
      {ownRecord && <SyncStatus recordPath={ownRecord.documentPath} />}
    </Surface>
  );
});
