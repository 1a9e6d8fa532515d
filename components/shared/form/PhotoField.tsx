import { useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors } from '@/constants/colors';
import { getUserMessage } from '@/lib/stores/feedbackStore';
import { preparePickedPhoto } from '@/lib/stores/photoStore';
import type { PhotoValue, PickedPhoto, PreparedPhoto } from '@/types/media';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Photo } from '../Photo';
import { PhotoSourceSheet } from '../PhotoSourceSheet';
import { Field } from './Field';

interface PhotoFieldProps {
  value: PhotoValue;
  onChange(photo: PreparedPhoto | null): void;
  error?: string;
  isOptional?: boolean;
}

export function PhotoField({ value, onChange, error, isOptional = false }: PhotoFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPreparing, setIsPreparing] = useState(false);
  const [preparationError, setPreparationError] = useState<string>();
  const openSheet = () => setIsSheetOpen(true);

  async function handlePick([photo]: [PickedPhoto, ...PickedPhoto[]]) {
    setIsPreparing(true);
    setPreparationError(undefined);
    await preparePickedPhoto(photo).then(onChange, (cause) =>
      setPreparationError(getUserMessage(cause)),
    );
    setIsPreparing(false);
  }

  return (
    <Field
      label="Photo"
      hint={isOptional ? 'Optional' : undefined}
      error={preparationError ?? error}
    >
      {value && !isPreparing ? (
        <View>
          <Photo photo={value} alt="Selected photo" className="aspect-[3/2] rounded-card" />
          <View className="absolute right-3 top-3 flex-row gap-2">
            <IconButton
              variant="overlay"
              icon="camera-outline"
              label="Replace photo"
              onPress={openSheet}
            />
            {isOptional && (
              <IconButton
                variant="overlay"
                icon="trash-outline"
                label="Remove photo"
                onPress={() => onChange(null)}
              />
            )}
          </View>
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label="Add a photo"
          aria-busy={isPreparing}
          disabled={isPreparing}
          onPress={openSheet}
          className={`items-center justify-center gap-1.5 rounded-card border border-dashed active:opacity-70 ${isOptional ? 'h-24' : 'h-44'} ${error ? 'border-danger' : 'border-textTertiary/40'}`}
        >
          {isPreparing ? (
            <ActivityIndicator color={colors.accent} aria-hidden />
          ) : (
            <Icon name="camera-outline" color="accent" size={24} />
          )}
          <AppText variant="secondary" color="textSecondary">
            {isPreparing ? 'Preparing photo…' : 'Add a photo'}
          </AppText>
        </Pressable>
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={handlePick}
      />
    </Field>
  );
}
