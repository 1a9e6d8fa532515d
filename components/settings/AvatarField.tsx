import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { Avatar } from '@/components/shared/Avatar';
import { FieldError } from '@/components/shared/form/Field';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { Photo } from '@/components/shared/Photo';
import { PhotoSourceSheet } from '@/components/shared/PhotoSourceSheet';
import { preparePickedPhoto } from '@/lib/stores/photoStore';
import type { Member } from '@/types/account';
import type { PhotoValue, PickedPhoto } from '@/types/media';

interface AvatarFieldProps {
  /** Gives the initial that shows without a photo. */
  member: Member;
  value: PhotoValue;
  onChange(value: PhotoValue): void;
}

export function AvatarField({ member, value, onChange }: AvatarFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { submit, isSubmitting, submitError } = useSubmit(async (photo: PickedPhoto) =>
    onChange(await preparePickedPhoto(photo)),
  );
  return (
    <View className="items-center gap-2 pt-2">
      {value ? (
        <Photo photo={value} alt="Your photo" className="h-[128px] w-[128px] rounded-full" />
      ) : (
        <Avatar member={{ ...member, avatarPath: null }} size={128} />
      )}
      <View className="flex-row flex-wrap justify-center">
        <ActionButton
          variant="text"
          icon="camera-outline"
          label={value ? 'Change photo' : 'Add a photo'}
          isBusy={isSubmitting}
          onPress={() => setIsSheetOpen(true)}
        />
        {value && <ActionButton variant="text" label="Remove" onPress={() => onChange(null)} />}
      </View>
      <View className="self-stretch">
        <FieldError message={submitError ?? undefined} />
      </View>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        title="Your photo"
        onClose={() => setIsSheetOpen(false)}
        onPick={([photo]) => submit(photo)}
      />
    </View>
  );
}
