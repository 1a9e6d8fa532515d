import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { ChoiceChips } from '@/components/shared/form/ChoiceChips';
import { FormDateField } from '@/components/shared/form/DateField';
import { Field } from '@/components/shared/form/Field';
import { FormScreen } from '@/components/shared/form/FormScreen';
import { PhotoField } from '@/components/shared/form/PhotoField';
import { FormTextField } from '@/components/shared/form/TextField';
import { workoutIcons } from '@/components/workouts/workoutIcons';
import { MAX_NOTE_LENGTH } from '@/lib/domain/fieldSchemas';
import { createWorkoutSchema, WORKOUT_TYPES, workoutTypeLabels } from '@/lib/domain/workouts';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { saveWorkout, useWorkouts } from '@/lib/stores/workoutStore';
import type { PhotoValue } from '@/types/media';

const TYPE_CHOICES = WORKOUT_TYPES.map((value) => ({
  value,
  label: workoutTypeLabels[value],
  icon: workoutIcons[value],
}));

export default function WorkoutFormScreen() {
  const { editId, copyId } = useLocalSearchParams<{ editId?: string; copyId?: string }>();
  const { couple, me } = useCouple();
  const today = useToday();
  const { records } = useWorkouts();
  // Read once: the list may change while the form is open.
  const [template] = useState(() => records.find(({ id }) => id === (editId ?? copyId)));
  const existing = editId ? template : undefined;
  const latestOwnType = records.find(({ userId }) => userId === me.id)?.type;
  // After a flight west, a workout's own date can be later than today.
  const latestDate = existing && existing.performedOn > today ? existing.performedOn : today;

  const form = useForm({
    resolver: zodResolver(
      createWorkoutSchema(latestDate).extend({ photo: z.custom<PhotoValue>() }),
    ),
    defaultValues: {
      type: template?.type ?? latestOwnType ?? 'run',
      durationMin: String(template?.durationMin ?? ''),
      distanceKm: String(template?.distanceKm ?? ''),
      performedOn: template && template.performedOn <= latestDate ? template.performedOn : today,
      note: existing?.note ?? '',
      photo: existing?.photoPath ?? null,
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={existing ? 'edit workout' : 'new workout'}
      hue="workouts"
      form={form}
      onSave={(values) => saveWorkout(couple.id, values, existing)}
    >
      <Field label="Type">
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <ChoiceChips
              label="Type"
              choices={TYPE_CHOICES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            control={control}
            name="durationMin"
            label="Minutes"
            placeholder="30"
            inputMode="numeric"
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="distanceKm"
            label="Kilometers"
            placeholder="Optional"
            inputMode="decimal"
          />
        </View>
      </View>
      <FormDateField control={control} name="performedOn" label="Date" latestDate={latestDate} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint="Optional"
        placeholder="How did it feel?"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
      <Controller
        control={control}
        name="photo"
        render={({ field }) => (
          <PhotoField isOptional value={field.value} onChange={field.onChange} />
        )}
      />
    </FormScreen>
  );
}
