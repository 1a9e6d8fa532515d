import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '@/components/shared/AppText';
import { AvatarPair } from '@/components/shared/Avatar';
import { FormDateField } from '@/components/shared/form/DateField';
import { Surface } from '@/components/shared/Surface';
import { calculateDayCount } from '@/lib/domain/dayCount';
import { createPastDateSchema } from '@/lib/domain/fieldSchemas';
import { useToday } from '@/lib/stores/clockStore';
import type { Member } from '@/types/account';
import type { CalendarDate } from '@/types/records';

export function useStartDateForm(initialDate: CalendarDate | undefined) {
  const today = useToday();
  return useForm({
    resolver: zodResolver(z.object({ startDate: createPastDateSchema(today) })),
    defaultValues: { startDate: initialDate ?? today },
  });
}

interface StartDateFieldsProps {
  control: Control<{ startDate: CalendarDate }>;
  me: Member;
  partner: Member;
}

/** The date picker, below the D-day that its value gives. */
export function StartDateFields({ control, me, partner }: StartDateFieldsProps) {
  const today = useToday();
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <>
      <Surface className="items-center gap-2 px-5 py-7">
        <AvatarPair me={me} partner={partner} size={64} />
        <AppText variant="heading" className="mt-2 text-center">
          You and {partner.displayName}
        </AppText>
        <AppText variant="display" maxFontSizeMultiplier={1}>
          D+{calculateDayCount(startDate, today)}
        </AppText>
        <AppText variant="secondary" color="textSecondary" className="text-center">
          When did it all begin? That day is D+1.
        </AppText>
      </Surface>
      <FormDateField control={control} name="startDate" label="Start date" latestDate={today} />
    </>
  );
}
