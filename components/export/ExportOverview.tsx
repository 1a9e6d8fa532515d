import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { AvatarPair } from '@/components/shared/Avatar';
import { Icon, IconTile } from '@/components/shared/Icon';
import { Pill } from '@/components/shared/Pill';
import { Surface } from '@/components/shared/Surface';
import { formatPurgeDate } from '@/lib/domain/couple';
import type { CoupleScope } from '@/types/account';

const CONTENTS = [
  {
    icon: 'book',
    color: 'trips',
    title: 'An album to read',
    description: 'Trips, places, workouts, meals and chat. Opens in any browser, even offline.',
  },
  {
    icon: 'images',
    color: 'meals',
    title: 'Every photo',
    description: 'From both of you, named by date.',
  },
  {
    icon: 'document-text',
    color: 'partner',
    title: 'All your records',
    description: 'As JSON files that other apps can read.',
  },
] as const;

export function ExportOverview({ scope: { couple, me, partner } }: { scope: CoupleScope }) {
  const isArchive = couple.status === 'unlinked';
  return (
    <>
      <View className="items-center gap-2 py-4">
        {/* The rules refuse a former partner's avatar. */}
        <AvatarPair
          me={me}
          partner={isArchive ? { ...partner, avatarPath: null } : partner}
          size={64}
        />
        <AppText variant="subtitle" className="mt-1 text-center">
          yours to keep
        </AppText>
        <AppText variant="secondary" color="textSecondary" className="text-center">
          Everything you {isArchive ? 'shared' : 'share'} with {partner.displayName}, in one ZIP
          file.
        </AppText>
        {isArchive && (
          <View className="mt-1">
            <Pill
              icon="archive-outline"
              color="meals"
              label={`Available until ${formatPurgeDate(couple)}`}
            />
          </View>
        )}
      </View>
      <Surface className="gap-4 p-4">
        {CONTENTS.map(({ icon, color, title, description }) => (
          <View key={title} className="flex-row items-center gap-3">
            <IconTile name={icon} color={color} />
            <View className="flex-1">
              <AppText variant="heading">{title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {description}
              </AppText>
            </View>
          </View>
        ))}
      </Surface>
      <View className="flex-row gap-2.5 px-1">
        <Icon name="lock-open-outline" color="textTertiary" size={16} />
        <AppText variant="caption" color="textTertiary" className="flex-1">
          Anyone who has the file can read it, so keep it somewhere private. With many photos, use
          Wi-Fi.
        </AppText>
      </View>
    </>
  );
}
