import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Avatar, getMemberColor } from '@/components/shared/Avatar';
import { confirmDeletion } from '@/components/shared/confirmDeletion';
import { Pill } from '@/components/shared/Pill';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { ZoomablePhoto } from '@/components/shared/ZoomablePhoto';
import { formatCalendarDate, formatDayHeading } from '@/lib/domain/calendar';
import { getMember } from '@/lib/domain/couple';
import { useToday } from '@/lib/stores/clockStore';
import { useCouple } from '@/lib/stores/coupleScope';
import { deleteVerification } from '@/lib/stores/placeActions';
import type { Place, PlaceVerification } from '@/types/places';

import { openVerificationForm } from './placeNavigation';

interface VisitCardProps {
  place: Place;
  verification: PlaceVerification;
  /** A latest visit's photo is at the top of the screen instead. */
  hasPhoto?: boolean;
  /** False while only the visit's summary is known. */
  isLoaded?: boolean;
}

export function VisitCard({
  place,
  verification,
  hasPhoto = false,
  isLoaded = true,
}: VisitCardProps) {
  const { id, userId, score, comment, photoPath, visitedOn, documentPath } = verification;
  const author = getMember(useCouple(), userId);
  const today = useToday();
  const date = formatCalendarDate(visitedOn);
  const deletionDialog = {
    title: 'Delete this visit?',
    message: 'Its photo and score go with it, and the grade may change.',
  };
  return (
    <Surface>
      <SummaryRow
        leading={
          hasPhoto ? (
            <ZoomablePhoto
              photo={photoPath}
              alt={`Photo by ${author.displayName}, ${date}`}
              className="h-14 w-14 rounded-inner"
            />
          ) : (
            <Avatar member={author} size={40} />
          )
        }
        title={author.displayName}
        subtitle={formatDayHeading(visitedOn, today)}
        trailing={
          <View
            role="img"
            aria-label={`Score ${score} out of 5`}
            className="flex-row items-baseline gap-0.5"
          >
            <AppText variant="statistic" color={getMemberColor(author)}>
              {score}
            </AppText>
            <AppText variant="caption" color="textTertiary">
              / 5
            </AppText>
          </View>
        }
      />
      {comment ? <AppText selectable>{comment}</AppText> : null}
      {author.role === 'me' && isLoaded && (
        <View className="flex-row gap-2">
          <Pill
            icon="create-outline"
            label="Edit"
            accessibilityLabel={`Edit visit on ${date}`}
            onPress={() => openVerificationForm({ placeId: place.id, editId: id })}
          />
          <Pill
            icon="trash-outline"
            label="Delete"
            accessibilityLabel={`Delete visit on ${date}`}
            onPress={() =>
              confirmDeletion(deletionDialog, () => deleteVerification(place, verification))
            }
          />
        </View>
      )}
      <SyncStatus recordPath={documentPath} />
    </Surface>
  );
}
