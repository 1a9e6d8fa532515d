import { useLocalSearchParams } from 'expo-router';

import { MissingPlace } from '@/components/places/MissingPlace';
import { PlaceForm } from '@/components/places/PlaceForm';
import { useFirstDefined } from '@/components/shared/form/useFirstDefined';
import { usePlace } from '@/lib/stores/placeStore';

export default function PlaceFormScreen() {
  const { editId } = useLocalSearchParams<{ editId?: string }>();
  const { place, ...list } = usePlace(editId);
  const existing = useFirstDefined(place);
  if (editId && !existing) return <MissingPlace list={list} navigation="close" />;
  return <PlaceForm existing={existing} />;
}
