import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import { Surface } from '@/components/shared/Surface';
import { openTripAlbum } from '@/components/trips/tripNavigation';
import { getMember } from '@/lib/domain/couple';
import { useCouple } from '@/lib/stores/coupleScope';
import type { CoupleScope } from '@/types/account';
import type { Memory } from '@/types/memories';

import { getMemoryIcon, MemoryThumbnail } from './MemoryThumbnail';

/** Names the author of a memory that only one member made. */
function describeMemory({ detail, authorIds }: Memory, scope: CoupleScope): string {
  const [authorId, otherAuthorId] = authorIds;
  if (!authorId || otherAuthorId) return detail;
  const author = getMember(scope, authorId);
  return `${detail} · ${author.role === 'me' ? 'Me' : author.displayName}`;
}

/** A trip or place opens its own screen, and any other memory its photo. */
export function MemoryCard({ memory, isCompact = false }: { memory: Memory; isCompact?: boolean }) {
  const scope = useCouple();
  const [viewedPhotoPath, setViewedPhotoPath] = useState<string | null>(null);
  const hasScreen = memory.kind === 'trip' || memory.kind === 'place';

  function openMemory() {
    if (memory.kind === 'trip') openTripAlbum(memory.tripId);
    else if (memory.kind === 'place')
      router.push(`/places/${memory.placeId}`, { withAnchor: true });
    else setViewedPhotoPath(memory.photoPath);
  }

  return (
    <>
      <Surface
        onPress={hasScreen || memory.photoPath ? openMemory : undefined}
        className={`flex-row items-center gap-3 pr-4 ${isCompact ? 'max-w-[260px] p-2' : 'p-3'}`}
      >
        <MemoryThumbnail memory={memory} isLarge={!isCompact} />
        <View className={`gap-0.5 ${isCompact ? 'shrink' : 'flex-1'}`}>
          <AppText
            variant={isCompact ? 'secondary' : 'heading'}
            weight="medium"
            numberOfLines={isCompact ? 1 : 2}
          >
            {memory.title}
          </AppText>
          <View className="flex-row items-center gap-1.5">
            <Icon {...getMemoryIcon(memory)} size={12} />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={isCompact ? 1 : 2}
              className="shrink"
            >
              {describeMemory(memory, scope)}
            </AppText>
          </View>
        </View>
        {hasScreen && !isCompact && <Icon name="chevron-forward" color="textTertiary" size={18} />}
      </Surface>
      {viewedPhotoPath && (
        <PhotoViewer photoPaths={[viewedPhotoPath]} onClose={() => setViewedPhotoPath(null)} />
      )}
    </>
  );
}
