import * as ImagePicker from 'expo-image-picker';

import { parseExifDate } from '@/lib/domain/exifDate';
import type { PhotoPicker, PickedPhoto } from '@/types/media';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', exif: true };

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    takenAt: parseExifDate(exif?.DateTimeOriginal),
  }));
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(source, selectionLimit) {
    if (source === 'library') {
      // The system picker runs in its own process and needs no permission.
      const result = await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      });
      return { status: 'picked', photos: toPickedPhotos(result) };
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const result = await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
    return { status: 'picked', photos: toPickedPhotos(result) };
  },

  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (toPickedPhotos(result)[0] ?? null) : null;
  },
};
