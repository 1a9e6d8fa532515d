import { useLocalSearchParams } from 'expo-router';

import { MissingPlace } from '@/components/places/MissingPlace';
import { VerificationForm } from '@/components/places/VerificationForm';
import { useFirstDefined } from '@/components/shared/form/useFirstDefined';
import { useCouple } from '@/lib/stores/coupleScope';
import { usePlace, usePlaceVerifications } from '@/lib/stores/placeStore';

export default function VerificationFormScreen() {
  const { placeId = '', editId } = useLocalSearchParams<{ placeId?: string; editId?: string }>();
  const { me } = useCouple();
  const { place: currentPlace, ...placeList } = usePlace(placeId);
  const verifications = usePlaceVerifications(placeId);
  const place = useFirstDefined(currentPlace);
  const existing = useFirstDefined(
    verifications.records.find(({ id, userId }) => id === editId && userId === me.id),
  );
  if (!place) return <MissingPlace list={placeList} navigation="close" />;
  if (editId && !existing)
    return <MissingPlace list={verifications} navigation="close" subject="visit" />;
  return <VerificationForm place={place} existing={existing} />;
}
