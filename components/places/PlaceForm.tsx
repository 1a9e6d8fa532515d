import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/shared/form/FormScreen';
import { FormTextField } from '@/components/shared/form/TextField';
import { navigateBack } from '@/components/shared/navigateBack';
import {
  findDuplicatePlace,
  MAX_ADDRESS_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  placeFormSchema,
  toPlaceFormValues,
} from '@/lib/domain/places';
import { getServices } from '@/lib/services/registry';
import { useCouple } from '@/lib/stores/coupleScope';
import { addPlace, editPlace } from '@/lib/stores/placeActions';
import { usePlaces } from '@/lib/stores/placeStore';
import type { Place, PlaceDetails } from '@/types/places';

import { PlaceFinder } from './PlaceFinder';
import { openPlace } from './placeNavigation';
import { fillPlaceForm, PositionFields } from './PositionFields';

const EMPTY_VALUES = { providerPlaceId: null, name: '', address: '', lat: '', lng: '' };

function offerToOpen(duplicate: Place): Promise<boolean> {
  return getServices().requestConfirmation({
    title: 'Already in your guide',
    message: `You have ${duplicate.name} at this spot. Open it to add a visit.`,
    confirmLabel: 'Open it',
    cancelLabel: 'Keep editing',
  });
}

/** Adds a place and opens it, or edits `existing`. */
export function PlaceForm({ existing }: { existing?: Place }) {
  const { couple } = useCouple();
  const { records: places } = usePlaces();
  const placeIdToOpen = useRef<string>(undefined);
  const form = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: existing ? toPlaceFormValues(existing) : EMPTY_VALUES,
  });

  async function savePlace(details: PlaceDetails) {
    if (existing) return editPlace(existing, details);
    const duplicate = findDuplicatePlace(places, details);
    if (duplicate && !(await offerToOpen(duplicate))) return false;
    placeIdToOpen.current = duplicate?.id ?? (await addPlace(couple.id, details));
  }

  function leaveForm() {
    navigateBack();
    if (placeIdToOpen.current) openPlace(placeIdToOpen.current);
  }

  /** A result that is already in the guide opens at once, unless that would drop typed input. */
  function selectResult(result: PlaceDetails) {
    const duplicate = findDuplicatePlace(places, result);
    if (!duplicate || form.formState.isDirty) return fillPlaceForm(form, toPlaceFormValues(result));
    placeIdToOpen.current = duplicate.id;
    leaveForm();
  }

  return (
    <FormScreen
      title={existing ? 'edit place' : 'new place'}
      hue="places"
      form={form}
      onSave={savePlace}
      onSaved={leaveForm}
    >
      {!existing && (
        <PlaceFinder
          places={places}
          onSelect={selectResult}
          onEnterManually={(name) => {
            if (name) fillPlaceForm(form, { name });
            form.setFocus('name');
          }}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Restaurant, café or bar"
        characterLimit={MAX_PLACE_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
        // A renamed search result is no longer the provider's place.
        onChangeText={(name) =>
          fillPlaceForm(form, { name, ...(!existing && { providerPlaceId: null }) })
        }
      />
      <FormTextField
        control={form.control}
        name="address"
        label="Address"
        hint="Optional"
        placeholder="Street or neighborhood"
        characterLimit={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <PositionFields form={form} places={places} />
    </FormScreen>
  );
}
