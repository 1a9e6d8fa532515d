import { showErrorToast } from '@/lib/stores/feedbackStore';
import { pickPhotos, usePhotoStore } from '@/lib/stores/photoStore';
import type { PhotoSource, PickedPhoto } from '@/types/media';

import { ActionSheet, type SheetAction } from './ActionSheet';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  title?: string;
  selectionLimit?: number;
  onClose(): void;
  /** Called with at least one photo. A rejection is shown to the user. */
  onPick(photos: [PickedPhoto, ...PickedPhoto[]]): Promise<void>;
}

/** Offers the camera and the library. */
export function PhotoSourceSheet(props: PhotoSourceSheetProps) {
  const { title = 'Add a photo', selectionLimit, onPick, ...sheetProps } = props;
  const recoveredPhoto = usePhotoStore((state) => state.recoveredPhoto);

  function pickFrom(source: PhotoSource) {
    pickPhotos(source, selectionLimit)
      .then(([first, ...others]) => first && onPick([first, ...others]))
      .catch(showErrorToast);
  }

  const actions: SheetAction[] = [
    { icon: 'camera-outline', label: 'Take a photo', onPress: () => pickFrom('camera') },
    { icon: 'images-outline', label: 'Choose from library', onPress: () => pickFrom('library') },
  ];
  if (recoveredPhoto) {
    actions.unshift({
      icon: 'time-outline',
      label: 'Use the photo you just took',
      onPress() {
        usePhotoStore.setState({ recoveredPhoto: null });
        onPick([recoveredPhoto]).catch(showErrorToast);
      },
    });
  }
  return <ActionSheet {...sheetProps} title={title} actions={actions} />;
}
