import { drawMeal } from '@/dev/seed/illustrations';
import { renderJpeg } from '@/dev/seed/records';

/** A generated JPEG in the form that a file chooser takes. */
export async function createPhotoFile(svg = drawMeal(1)) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await renderJpeg(svg) };
}
