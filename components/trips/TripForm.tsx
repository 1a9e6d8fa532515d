import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { DateTimeField, FormDateField } from '@/components/shared/form/DateField';
import { FormScreen } from '@/components/shared/form/FormScreen';
import { FormTextField } from '@/components/shared/form/TextField';
import { navigateBack } from '@/components/shared/navigateBack';
import { parseCalendarDate, toCalendarDate } from '@/lib/domain/calendar';
import { MAX_NOTE_LENGTH } from '@/lib/domain/fieldSchemas';
import { MAX_TRIP_TITLE_LENGTH, tripSchema, type TripInput } from '@/lib/domain/trips';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { createTrip, updateTrip } from '@/lib/stores/tripStore';
import type { CalendarDate } from '@/types/records';
import type { Trip } from '@/types/trips';

import { openTripAlbum } from './tripNavigation';

/** Edits `trip`, or creates a trip and opens its album. */
export function TripForm({ trip }: { trip?: Trip }) {
  const { couple } = useCouple();
  const today = useToday();
  // Read once: a field that the partner changes while the form is open must not count as edited.
  const [original] = useState(trip);
  const createdTripId = useRef<string>(null);
  const form = useForm({
    resolver: zodResolver(tripSchema),
    mode: 'onChange',
    defaultValues: {
      title: original?.title ?? '',
      startDate: original?.startDate ?? today,
      endDate: original?.endDate ?? today,
      description: original?.description ?? '',
    },
  });
  const { control } = form;

  /** A new trip's end date follows its start date until the user picks one. */
  function changeStartDate(startDate: CalendarDate) {
    const isEndDateChosen = original || form.getFieldState('endDate').isDirty;
    if (!isEndDateChosen) form.resetField('endDate', { defaultValue: startDate });
    form.setValue('startDate', startDate, { shouldDirty: true });
    void form.trigger('endDate');
  }

  async function saveTrip(input: TripInput) {
    if (original) await updateTrip(original, input);
    else createdTripId.current = await createTrip(couple.id, input);
  }

  function leaveForm() {
    navigateBack();
    if (createdTripId.current) openTripAlbum(createdTripId.current);
  }

  return (
    <FormScreen
      title={original ? 'edit trip' : 'new trip'}
      hue="trips"
      form={form}
      onSave={saveTrip}
      onSaved={leaveForm}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="A weekend by the sea"
        characterLimit={MAX_TRIP_TITLE_LENGTH}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="startDate"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label="Start date"
            error={fieldState.error?.message}
            value={parseCalendarDate(field.value)}
            onChange={(date) => changeStartDate(toCalendarDate(date))}
          />
        )}
      />
      <FormDateField control={control} name="endDate" label="End date" />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        hint="Optional"
        placeholder="What do you want to remember?"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
