import { confirmDeletion } from '@/components/shared/confirmDeletion';
import { navigateBack } from '@/components/shared/navigateBack';
import { OptionsMenu } from '@/components/shared/OptionsMenu';
import { getPlaceDeletionRefusal } from '@/lib/domain/places';
import { useCouple } from '@/lib/stores/coupleScope';
import { showToast } from '@/lib/stores/feedbackStore';
import { deletePlace } from '@/lib/stores/placeActions';
import type { Member } from '@/types/account';
import type { Place } from '@/types/places';

import { openPlaceForm } from './placeNavigation';

async function confirmPlaceDeletion(place: Place, partner: Member) {
  const refusal = getPlaceDeletionRefusal({
    partnerName: partner.displayName,
    isAddedByPartner: place.createdBy === partner.id,
    isVerifiedByPartner: partner.id in place.latestVisits,
  });
  if (refusal) return showToast({ title: "This place can't be deleted", message: refusal });
  const dialog = {
    title: `Delete ${place.name}?`,
    message: 'It leaves the guide for both of you, with your visits and their photos.',
  };
  if (await confirmDeletion(dialog, () => deletePlace(place))) navigateBack();
}

export function PlaceOptions({ place }: { place: Place }) {
  const { partner } = useCouple();
  return (
    <OptionsMenu
      label="Place options"
      title={place.name}
      actions={[
        {
          icon: 'create-outline',
          label: 'Edit place',
          onPress: () => openPlaceForm({ editId: place.id }),
        },
        {
          icon: 'trash-outline',
          label: 'Delete place',
          isDestructive: true,
          onPress: () => confirmPlaceDeletion(place, partner),
        },
      ]}
    />
  );
}
