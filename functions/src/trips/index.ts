import { addTripPhoto, onTripPhotoDeleted } from './photos';
import { deleteTrip, onTripWritten } from './trips';

export function createTripFunctions() {
  return { addTripPhoto, onTripPhotoDeleted, deleteTrip, onTripWritten };
}
