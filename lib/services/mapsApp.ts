import { Linking, Platform } from 'react-native';

import { formatCoordinates } from '@/lib/domain/coordinates';
import { UserFacingError } from '@/lib/domain/errors';
import type { PlaceDetails } from '@/types/places';

function createMapsUrl(place: PlaceDetails): string {
  const { lat, lng } = formatCoordinates(place);
  if (Platform.OS === 'ios') return `maps://?ll=${lat},${lng}&q=${encodeURIComponent(place.name)}`;
  // In a geo: URI, parentheses delimit the label.
  const label = encodeURIComponent(place.name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export async function openDeviceMapsApp(place: PlaceDetails): Promise<void> {
  try {
    await Linking.openURL(createMapsUrl(place));
  } catch (cause) {
    throw new UserFacingError(
      'No installed app handles the maps URL',
      "We couldn't find a maps app on this phone.",
      { cause },
    );
  }
}
