import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField } from '@/components/shared/form/DateField';
import { FormScreen } from '@/components/shared/form/FormScreen';
import { PhotoField } from '@/components/shared/form/PhotoField';
import { FormTextField } from '@/components/shared/form/TextField';
import { IconTile } from '@/components/shared/Icon';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { MAX_NOTE_LENGTH } from '@/lib/domain/fieldSchemas';
import { createVerificationSchema } from '@/lib/domain/placeVisits';
import { useToday } from '@/lib/stores/clockStore';
import { saveVerification } from '@/lib/stores/placeActions';
import type { PhotoValue } from '@/types/media';
import type { Place, PlaceVerification } from '@/types/places';

import { ScoreField } from './ScoreField';

const requiredPhotoSchema = z.custom<PhotoValue>(Boolean, 'Add a photo from your visit.');

export function VerificationForm({
  place,
  existing,
}: {
  place: Place;
  existing?: PlaceVerification;
}) {
  const today = useToday();
  // After a flight west, a visit's own date can be later than today.
  const latestDate = existing && existing.visitedOn > today ? existing.visitedOn : today;
  const form = useForm({
    resolver: zodResolver(
      createVerificationSchema(latestDate).extend({ photo: requiredPhotoSchema }),
    ),
    defaultValues: {
      photo: existing?.photoPath ?? null,
      score: existing?.score ?? null,
      visitedOn: existing?.visitedOn ?? today,
      comment: existing?.comment ?? '',
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={existing ? 'edit visit' : 'verify visit'}
      hue="places"
      form={form}
      onSave={(values) => saveVerification(place, values, existing)}
    >
      <SummaryRow
        leading={<IconTile name="restaurant" color="places" />}
        title={place.name}
        subtitle={place.address ?? undefined}
        trailing={null}
      />
      <Controller
        control={control}
        name="score"
        render={({ field, fieldState }) => (
          <ScoreField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="photo"
        render={({ field, fieldState }) => (
          <PhotoField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormDateField control={control} name="visitedOn" label="Date" latestDate={latestDate} />
      <FormTextField
        control={control}
        name="comment"
        label="Comment"
        hint="Optional"
        placeholder="What should you order next time?"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
