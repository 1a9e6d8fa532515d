import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { Photo } from '@/components/shared/Photo';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import { useCouple } from '@/lib/stores/coupleScope';
import type { Place } from '@/types/places';

/** Each member's latest photo, side by side. A member who has not verified leaves a gap. */
export function VisitPhotos({ place: { latestVisits } }: { place: Place }) {
  const { me, partner } = useCouple();
  const [openPhotoPath, setOpenPhotoPath] = useState<string>();
  const photoPaths = [me, partner].flatMap(({ id }) => latestVisits[id]?.photoPath ?? []);
  return (
    <View className="flex-row gap-2.5">
      {[me, partner].map((member) => {
        const photoPath = latestVisits[member.id]?.photoPath;
        return (
          <View key={member.id} className="aspect-square flex-1">
            {photoPath ? (
              <>
                <Pressable
                  role="button"
                  aria-label={`Photo by ${member.displayName}`}
                  onPress={() => setOpenPhotoPath(photoPath)}
                  className="flex-1 active:opacity-80"
                >
                  <Photo photo={photoPath} size="full" className="flex-1 rounded-card" />
                </Pressable>
                <View
                  className="absolute bottom-2.5 left-2.5 rounded-full bg-background p-0.5"
                  style={{ pointerEvents: 'none' }}
                >
                  <Avatar member={member} size={26} />
                </View>
              </>
            ) : (
              <View className="flex-1 items-center justify-center gap-2 rounded-card border border-dashed border-textTertiary/40 p-2">
                <Avatar member={member} size={36} />
                <AppText variant="caption" color="textSecondary" className="text-center">
                  Not verified yet
                </AppText>
              </View>
            )}
          </View>
        );
      })}
      {openPhotoPath && (
        <PhotoViewer
          photoPaths={photoPaths}
          initialIndex={Math.max(0, photoPaths.indexOf(openPhotoPath))}
          onClose={() => setOpenPhotoPath(undefined)}
        />
      )}
    </View>
  );
}
