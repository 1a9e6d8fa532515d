import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/shared/form/FormScreen';
import { PhotoField } from '@/components/shared/form/PhotoField';
import { FormTextField } from '@/components/shared/form/TextField';
import { playSuccessHaptic } from '@/components/shared/haptics';
import { Photo } from '@/components/shared/Photo';
import { parseCalendarDate, toCalendarDate } from '@/lib/domain/calendar';
import { MAX_NOTE_LENGTH } from '@/lib/domain/fieldSchemas';
import {
  createMealSchema,
  suggestMealType,
  toDeviceClockInstant,
  type MealInput,
} from '@/lib/domain/meals';
import { useCouple } from '@/lib/stores/coupleScope';
import { requestAnalysisConsent } from '@/lib/stores/mealAnalysisStore';
import { createMeal, selectMealDate, updateMeal, useMealViewStore } from '@/lib/stores/mealStore';
import { getCurrentUser } from '@/lib/stores/profile';
import type { Meal, MealType } from '@/types/meals';
import type { PhotoValue } from '@/types/media';
import type { Instant } from '@/types/records';

import { MealTimeFields } from './MealTimeFields';
import { MealTypeField } from './MealTypeField';

const photoSchema = z.custom<PhotoValue>().refine(Boolean, 'Add a photo of your meal.');

type MealFormValues = z.input<ReturnType<typeof createMealSchema>> & { photo: PhotoValue };

/** A new meal starts at the current time of day, on the past date that the tab shows or today. */
function getInitialValues(existing?: Meal): MealFormValues {
  if (existing) {
    const { mealType, note, photoPath } = existing;
    return { mealType, note: note ?? '', photo: photoPath, time: toDeviceClockInstant(existing) };
  }
  const { selectedDate, draftPhoto } = useMealViewStore.getState();
  const now = new Date();
  const selectedTime = selectedDate
    ? parseCalendarDate(selectedDate).setHours(now.getHours(), now.getMinutes())
    : Infinity;
  const time = Math.min(selectedTime, now.getTime());
  return { mealType: suggestMealType(time), note: '', photo: draftPhoto, time };
}

/** Creates a meal, or edits `existing`, whose photo cannot be replaced. */
export function MealForm({ existing }: { existing?: Meal }) {
  const { couple } = useCouple();
  const [defaultValues] = useState(() => getInitialValues(existing));
  const [isTypeChosen, setIsTypeChosen] = useState(existing !== undefined);
  const form = useForm({
    resolver: zodResolver(createMealSchema(Date.now, existing).extend({ photo: photoSchema })),
    defaultValues,
  });
  const { control } = form;
  const photo = useController({ control, name: 'photo' });
  const mealType = useController({ control, name: 'mealType' });
  const time = useController({ control, name: 'time' });
  const newPhoto = typeof photo.field.value === 'string' ? null : photo.field.value;

  useEffect(() => useMealViewStore.setState({ draftPhoto: null }), []);

  function changeTime(instant: Instant) {
    time.field.onChange(instant);
    if (!isTypeChosen) mealType.field.onChange(suggestMealType(instant));
  }

  function chooseMealType(value: MealType) {
    setIsTypeChosen(true);
    mealType.field.onChange(value);
  }

  async function saveMeal({ photo: _photo, ...input }: MealInput & { photo: PhotoValue }) {
    if (existing) {
      await updateMeal(existing, input);
    } else if (newPhoto) {
      if (getCurrentUser()?.mealAnalysisConsent === null) await requestAnalysisConsent();
      await createMeal(couple.id, input, newPhoto);
    }
    playSuccessHaptic();
    const { eatenOn } = input.time;
    selectMealDate(eatenOn === toCalendarDate(new Date()) ? null : eatenOn);
  }

  return (
    <FormScreen
      title={existing ? 'edit meal' : 'new meal'}
      hue="meals"
      form={form}
      onSave={saveMeal}
      hasUnsavedInput={newPhoto !== null}
    >
      {existing ? (
        <Photo photo={existing.photoPath} alt="Meal photo" className="aspect-[2/1] rounded-card" />
      ) : (
        <PhotoField
          value={newPhoto}
          onChange={photo.field.onChange}
          error={photo.fieldState.error?.message}
        />
      )}
      <MealTypeField value={mealType.field.value} onChange={chooseMealType} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint="Optional"
        placeholder="Anything the photo doesn't show"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
      <MealTimeFields
        value={time.field.value}
        photoTakenAt={newPhoto?.takenAt ?? null}
        error={time.fieldState.error?.message}
        onChange={changeTime}
      />
    </FormScreen>
  );
}
