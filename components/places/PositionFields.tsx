import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { Field } from '@/components/shared/form/Field';
import { FormTextField } from '@/components/shared/form/TextField';
import { Surface } from '@/components/shared/Surface';
import {
  formatCoordinates,
  parseCoordinatePair,
  typedCoordinatesSchema,
} from '@/lib/domain/coordinates';
import type { PlaceFormValues } from '@/lib/domain/places';
import type { Coordinates, Place, PlaceDetails } from '@/types/places';

import { MapCanvas } from './MapCanvas';
import { createPositionPinProps, MapPicker } from './MapPicker';
import { LocationNotice, useLocationRequest } from './useLocationRequest';

export type PlaceFormState = UseFormReturn<PlaceFormValues, unknown, PlaceDetails>;

const COORDINATE_FIELDS = [
  { name: 'lat', label: 'Latitude', placeholder: 'e.g. 37.5665' },
  { name: 'lng', label: 'Longitude', placeholder: 'e.g. 126.978' },
] as const;

/** Sets `values` as if typed: the form counts as changed, and errors that show are checked again. */
export function fillPlaceForm(form: PlaceFormState, values: Partial<PlaceFormValues>): void {
  for (const name of Object.keys(values) as (keyof PlaceFormValues)[]) {
    form.setValue(name, values[name] ?? null, {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    });
  }
}

export function PositionFields({ form, places }: { form: PlaceFormState; places: Place[] }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const position = typedCoordinatesSchema.safeParse({ lat, lng }).data ?? null;
  const setPosition = (coordinates: Coordinates) =>
    fillPlaceForm(form, formatCoordinates(coordinates));
  const { status, requestLocation } = useLocationRequest(setPosition);

  function handleTextChange(name: keyof Coordinates, text: string) {
    // Splitting a pair while it is typed would cut its longitude short; saving splits that one.
    const previousText = form.getValues(name);
    const isKeystroke = text.slice(0, -1) === previousText || previousText.slice(0, -1) === text;
    const pair = isKeystroke ? null : parseCoordinatePair(text);
    fillPlaceForm(form, pair ? formatCoordinates(pair) : { [name]: text });
  }

  return (
    <>
      <Field label="Location">
        <Surface className="">
          {position && (
            <MapCanvas className="h-32" {...createPositionPinProps(position)} focus={[position]} />
          )}
          <View className="flex-row flex-wrap justify-evenly py-1">
            <ActionButton
              variant="text"
              icon="locate-outline"
              label="I'm here"
              isBusy={status === 'locating'}
              onPress={requestLocation}
            />
            <ActionButton
              variant="text"
              icon="map-outline"
              label="Pick on map"
              onPress={() => {
                Keyboard.dismiss();
                setIsPickerOpen(true);
              }}
            />
          </View>
        </Surface>
        <LocationNotice status={status} />
      </Field>
      <View className="flex-row gap-3">
        {COORDINATE_FIELDS.map((field) => (
          <View key={field.name} className="flex-1">
            <FormTextField
              {...field}
              control={form.control}
              // The decimal keypad has no minus sign.
              keyboardType="numbers-and-punctuation"
              returnKeyType="done"
              autoCorrect={false}
              onChangeText={(text) => handleTextChange(field.name, text)}
            />
          </View>
        ))}
      </View>
      {isPickerOpen && (
        <MapPicker
          initialPosition={position}
          fallbackFocus={places.slice(0, 1)}
          onPick={(coordinates) => {
            setIsPickerOpen(false);
            setPosition(coordinates);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
