import { load as loadExifTags } from 'exifreader';

import { parseExifDate } from '@/lib/domain/exifDate';
import type { PhotoPicker, PickedPhoto } from '@/types/media';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: isMultiple,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function toPickedPhoto(file: File): Promise<PickedPhoto> {
  const tags = await loadExifTags(file).catch(() => undefined);
  return {
    uri: URL.createObjectURL(file),
    takenAt: parseExifDate(tags?.DateTimeOriginal?.description),
  };
}

/** Opens a file chooser. Set `localStorage.cameraPermission` to `denied` to try a denial. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(source, selectionLimit) {
    if (source === 'camera' && localStorage.cameraPermission === 'denied')
      return { status: 'denied' };
    const files = await chooseFiles(selectionLimit > 1);
    return { status: 'picked', photos: await Promise.all(files.map(toPickedPhoto)) };
  },
  recoverPhoto: async () => null,
};
