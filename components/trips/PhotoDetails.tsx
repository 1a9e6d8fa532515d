import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { confirmDeletion } from '@/components/shared/confirmDeletion';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { playSuccessHaptic } from '@/components/shared/haptics';
import { Icon, type IconName } from '@/components/shared/Icon';
import { ErrorNotice } from '@/components/shared/Notice';
import { SyncStatus } from '@/components/shared/SyncStatus';
import type { ColorName } from '@/constants/colors';
import { getMember } from '@/lib/domain/couple';
import { formatTripDay } from '@/lib/domain/trips';
import { useCouple } from '@/lib/stores/coupleScope';
import { removeTripPhoto } from '@/lib/stores/tripPhotoStore';
import { setTripCover } from '@/lib/stores/tripStore';
import type { Trip, TripPhoto } from '@/types/trips';

import { CaptionSheet } from './CaptionSheet';

interface PhotoActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Without it, the action is disabled. */
  onPress?(): void;
}

function PhotoAction({ icon, label, color = 'textPrimary', onPress }: PhotoActionProps) {
  return (
    <Pressable
      role="button"
      disabled={!onPress}
      onPress={() => onPress?.()}
      className="min-h-11 flex-1 items-center gap-1 pt-1 active:opacity-70"
    >
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

interface PhotoDetailsProps {
  trip: Trip;
  photo: TripPhoto;
  onRemoved(): void;
}

/** The caption and actions below a full-screen photo. Only its uploader captions or removes it. */
export function PhotoDetails({ trip, photo, onRemoved }: PhotoDetailsProps) {
  const uploader = getMember(useCouple(), photo.uploaderId);
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const { submit: chooseCover, submitError } = useSubmit(async () => {
    await setTripCover(trip, photo);
    playSuccessHaptic();
  });

  async function confirmRemoval() {
    const dialog = {
      title: 'Remove this photo?',
      message: 'It will leave the album for both of you.',
      confirmLabel: 'Remove',
    };
    if (await confirmDeletion(dialog, () => removeTripPhoto(trip, photo.documentPath))) onRemoved();
  }

  return (
    <View className="gap-3 rounded-card border border-borderDefault bg-surfaceBase/90 px-4 pb-3 pt-4">
      {photo.caption ? (
        <ScrollView className="max-h-24">
          <AppText selectable>{photo.caption}</AppText>
        </ScrollView>
      ) : null}
      <View className="flex-row items-center gap-2">
        <Avatar member={uploader} size={22} />
        <AppText variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
          {uploader.displayName}
        </AppText>
        {photo.takenOn ? (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {formatTripDay(trip, photo.takenOn)}
          </AppText>
        ) : null}
      </View>
      <SyncStatus recordPath={photo.documentPath} />
      <ErrorNotice message={submitError} />
      <View className="flex-row gap-2 border-t border-borderDefault pt-2.5">
        {photo.id === trip.coverPhotoId ? (
          <PhotoAction icon="star" label="Cover photo" color="trips" />
        ) : (
          <PhotoAction icon="star-outline" label="Set as cover" onPress={chooseCover} />
        )}
        {uploader.role === 'me' && (
          <>
            <PhotoAction
              icon="create-outline"
              label={photo.caption ? 'Edit caption' : 'Add caption'}
              onPress={() => setIsEditingCaption(true)}
            />
            <PhotoAction
              icon="trash-outline"
              label="Remove"
              color="danger"
              onPress={confirmRemoval}
            />
          </>
        )}
      </View>
      {isEditingCaption && (
        <CaptionSheet photo={photo} onClose={() => setIsEditingCaption(false)} />
      )}
    </View>
  );
}
