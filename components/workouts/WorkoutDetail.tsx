import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Avatar, getMemberColor } from '@/components/shared/Avatar';
import { confirmDeletion } from '@/components/shared/confirmDeletion';
import { IconTile } from '@/components/shared/Icon';
import { navigateBack } from '@/components/shared/navigateBack';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { ZoomablePhoto } from '@/components/shared/ZoomablePhoto';
import { formatDayHeading } from '@/lib/domain/calendar';
import { getMember } from '@/lib/domain/couple';
import { formatDistance } from '@/lib/domain/workouts';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { deleteWorkout, useCheersByWorkout } from '@/lib/stores/workoutStore';
import type { Workout } from '@/types/workouts';

import { CheerRow } from './CheerRow';
import { CheerSheet } from './CheerSheet';
import { openWorkoutForm } from './openWorkoutForm';
import { workoutIcons } from './workoutIcons';

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-1 gap-0.5 rounded-inner bg-surfaceRaised p-3.5">
      <AppText variant="label">{label}</AppText>
      <AppText variant="statistic">{value}</AppText>
    </View>
  );
}

async function confirmWorkoutDeletion(workout: Workout) {
  const dialog = {
    title: 'Delete this workout?',
    message: 'Its cheers go with it, and your streak may change.',
  };
  if (await confirmDeletion(dialog, () => deleteWorkout(workout))) navigateBack();
}

export function WorkoutDetail({ workout }: { workout: Workout }) {
  const { id, type, durationMin, distanceKm, note, photoPath, performedOn } = workout;
  const author = getMember(useCouple(), workout.userId);
  const today = useToday();
  const cheers = useCheersByWorkout([workout]).get(id) ?? [];
  const [isCheering, setIsCheering] = useState(false);

  return (
    <>
      {photoPath && (
        <ZoomablePhoto
          photo={photoPath}
          size="full"
          alt="Workout photo"
          className="aspect-[3/2] rounded-card"
        />
      )}
      <Surface>
        <SummaryRow
          leading={<Avatar member={author} />}
          title={author.displayName}
          subtitle={formatDayHeading(performedOn, today)}
          trailing={<IconTile name={workoutIcons[type]} color={getMemberColor(author)} />}
        />
        <View className="flex-row gap-2">
          <Statistic label="Duration" value={`${durationMin} min`} />
          {distanceKm ? <Statistic label="Distance" value={formatDistance(distanceKm)} /> : null}
        </View>
        {note ? <AppText selectable>{note}</AppText> : null}
        <SyncStatus recordPath={workout.documentPath} />
      </Surface>
      {cheers.length > 0 && (
        <Surface>
          <AppText variant="label">Cheers</AppText>
          {cheers.map((cheer) => (
            <CheerRow key={cheer.id} cheer={cheer} />
          ))}
        </Surface>
      )}
      <View className="mt-auto gap-2.5 pt-2">
        {author.role === 'me' ? (
          <>
            <ActionButton
              variant="secondary"
              icon="create-outline"
              label="Edit workout"
              onPress={() => openWorkoutForm({ editId: id })}
            />
            <ActionButton
              variant="danger"
              icon="trash-outline"
              label="Delete workout"
              onPress={() => confirmWorkoutDeletion(workout)}
            />
          </>
        ) : (
          <>
            <ActionButton
              icon="happy-outline"
              label="Send a cheer"
              onPress={() => setIsCheering(true)}
            />
            <ActionButton
              variant="secondary"
              icon="people-outline"
              label="We did this together"
              onPress={() => openWorkoutForm({ copyId: id })}
            />
          </>
        )}
      </View>
      <CheerSheet workout={isCheering ? workout : null} onClose={() => setIsCheering(false)} />
    </>
  );
}
