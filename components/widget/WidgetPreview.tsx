import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DayCountBackground } from '@/components/milestones/DayCountBackground';
import { DayCountText } from '@/components/milestones/DayCountText';
import { MilestoneBar } from '@/components/milestones/MilestoneBar';
import { AppText } from '@/components/shared/AppText';
import { AvatarPair } from '@/components/shared/Avatar';
import { BrandMark } from '@/components/shared/BrandMark';
import { SCREEN_CONTENT_STYLE } from '@/components/shared/Screen';
import { colors, getTranslucentColor } from '@/constants/colors';
import { widgetText } from '@/constants/widget';
import { getDaySummary } from '@/lib/domain/daySummary';
import { useToday } from '@/lib/stores/clockStore';
import { useLinkedCouple } from '@/lib/stores/coupleScope';
import type { CoupleScope } from '@/types/account';
import type { DaySummary } from '@/types/widget';

export type WidgetSize = 'small' | 'wide';

const PADDING = 16;
const SMALL_SIDE = 158;
const AVATAR_SIZE = 38;

function UnlinkedContent() {
  return (
    <>
      <BrandMark size={AVATAR_SIZE} />
      <View>
        <AppText variant="heading">{widgetText.unlinkedTitle}</AppText>
        <AppText variant="caption" color="textSecondary">
          {widgetText.unlinkedMessage}
        </AppText>
      </View>
    </>
  );
}

interface LinkedContentProps {
  scope: CoupleScope;
  summary: DaySummary;
  size: WidgetSize;
  width: number;
}

function LinkedContent({ scope, summary, size, width }: LinkedContentProps) {
  const avatars = <AvatarPair me={scope.me} partner={scope.partner} size={AVATAR_SIZE} />;
  const dayCount = (
    <View className="shrink">
      <DayCountText
        dayCount={summary.dayCount}
        width={size === 'small' ? width : width - 2 * AVATAR_SIZE}
      />
      <AppText variant="caption" color="textSecondary">
        Since {summary.startDateText}
      </AppText>
    </View>
  );
  if (size === 'small') {
    return (
      <>
        {avatars}
        {dayCount}
      </>
    );
  }
  return (
    <>
      <View className="flex-row items-start justify-between">
        {dayCount}
        {avatars}
      </View>
      <MilestoneBar summary={summary} />
    </>
  );
}

function Wallpaper({ children }: { children: ReactNode }) {
  return (
    <LinearGradient
      colors={[getTranslucentColor('partner', 0.1), colors.surfaceBase]}
      style={{ alignItems: 'center', borderRadius: 22, paddingVertical: 28 }}
    >
      {children}
    </LinearGradient>
  );
}

/** An imitation of the home-screen widget, with the couple's own data. */
export function WidgetPreview({ size }: { size: WidgetSize }) {
  const scope = useLinkedCouple();
  const today = useToday();
  const summary = scope && getDaySummary(scope.couple.startDate, today);
  const wallpaperWidth = useWindowDimensions().width - 2 * SCREEN_CONTENT_STYLE.paddingHorizontal;
  const width = size === 'small' ? SMALL_SIDE : wallpaperWidth - 2 * PADDING;
  return (
    <Wallpaper>
      <View className="overflow-hidden rounded-card" style={{ width }}>
        <DayCountBackground isMilestoneDay={summary?.isMilestoneDay ?? false} hasConfetti={false} />
        <View className="justify-between gap-2" style={{ minHeight: SMALL_SIDE, padding: PADDING }}>
          {scope && summary ? (
            <LinkedContent
              scope={scope}
              summary={summary}
              size={size}
              width={width - 2 * PADDING}
            />
          ) : (
            <UnlinkedContent />
          )}
        </View>
      </View>
      <AppText variant="caption" color="textSecondary" className="mt-1.5">
        Twofold
      </AppText>
    </Wallpaper>
  );
}
