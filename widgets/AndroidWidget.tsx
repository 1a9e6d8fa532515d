// These components are called as plain functions and drawn to a bitmap, so they cannot use hooks.
import {
  FlexWidget,
  ImageWidget,
  TextWidget,
  type HexColor,
  type ImageWidgetSource,
} from 'react-native-android-widget';

import { colors, type ColorName } from '@/constants/colors';
import { getDayCountFontSize, getDayCountGradient } from '@/constants/dayCount';
import { fontFamilies } from '@/constants/typography';
import { WIDGET_URL, widgetText } from '@/constants/widget';
import { getDaySummary } from '@/lib/domain/daySummary';
import type { CalendarDate } from '@/types/records';
import type { DaySummary, WidgetAvatar, WidgetData } from '@/types/widget';

const PADDING = 14;
const AVATAR_SIZE = 36;
const AVATAR_OVERLAP = 8;
/** From this width on, in dp, the widget also shows the next milestone. */
const WIDE_LAYOUT_WIDTH = 250;

const getColor = (name: ColorName) => colors[name] as HexColor;

function Avatar({ avatar, color }: { avatar?: WidgetAvatar; color: ColorName }) {
  const shape = { width: AVATAR_SIZE, height: AVATAR_SIZE };
  const marginLeft = color === 'partner' ? -AVATAR_OVERLAP : 0;
  if (avatar?.imageUri) {
    return (
      <ImageWidget
        image={avatar.imageUri as ImageWidgetSource}
        imageWidth={AVATAR_SIZE}
        imageHeight={AVATAR_SIZE}
        radius={AVATAR_SIZE / 2}
        style={{ ...shape, marginLeft }}
      />
    );
  }
  return (
    <TextWidget
      text={avatar?.initial ?? ''}
      allowFontScaling={false}
      style={{
        ...shape,
        marginLeft,
        borderRadius: AVATAR_SIZE / 2,
        backgroundColor: getColor(color),
        color: getColor('onAccent'),
        fontFamily: fontFamilies.semiBold,
        fontSize: 15,
        textAlign: 'center',
      }}
    />
  );
}

function AvatarPair({ data }: { data: WidgetData | null }) {
  return (
    <FlexWidget style={{ flexDirection: 'row' }}>
      <Avatar avatar={data?.me} color="accent" />
      <Avatar avatar={data?.partner} color="partner" />
    </FlexWidget>
  );
}

function Caption({
  text,
  fontSize = 12,
  color = 'textSecondary',
}: {
  text: string;
  fontSize?: number;
  color?: ColorName;
}) {
  return (
    <TextWidget
      text={text}
      maxLines={2}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize, fontFamily: fontFamilies.regular, color: getColor(color) }}
    />
  );
}

function DayCount({ summary, fontSize }: { summary: DaySummary; fontSize: number }) {
  return (
    <FlexWidget>
      <TextWidget
        text={`D+${summary.dayCount}`}
        maxLines={1}
        allowFontScaling={false}
        style={{
          fontSize,
          fontFamily: fontFamilies.extraLight,
          fontWeight: '200',
          color: getColor('textPrimary'),
        }}
      />
      <Caption text={`Since ${summary.startDateText}`} />
    </FlexWidget>
  );
}

function MilestoneBar({ summary, width }: { summary: DaySummary; width: number }) {
  const bar = { height: 4, borderRadius: 2 };
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <FlexWidget
        style={{
          ...bar,
          width: 'match_parent',
          marginBottom: 6,
          backgroundColor: 'rgba(255, 255, 255, 0.15)',
        }}
      >
        <FlexWidget
          style={{
            ...bar,
            width: Math.round(width * summary.milestoneFraction),
            backgroundColor: getColor(summary.isMilestoneDay ? 'meals' : 'accent'),
          }}
        />
      </FlexWidget>
      <FlexWidget
        style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}
      >
        <Caption text={summary.milestoneTitle} />
        <Caption text={summary.milestoneTiming} />
      </FlexWidget>
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  data: WidgetData | null;
  today: CalendarDate;
  /** The size that the user gave the widget, in dp. */
  size: { width: number; height: number };
}

export function AndroidWidget({ data, today, size }: AndroidWidgetProps) {
  const summary = data && getDaySummary(data.startDate, today);
  const [from, to] = getDayCountGradient(summary?.isMilestoneDay ?? false);
  const contentWidth = size.width - 2 * PADDING;

  function renderSections() {
    const avatars = <AvatarPair key="avatars" data={data} />;
    if (!summary) {
      return [
        avatars,
        <FlexWidget key="prompt">
          <Caption text={widgetText.unlinkedTitle} fontSize={16} color="textPrimary" />
          <Caption text={widgetText.unlinkedMessage} />
        </FlexWidget>,
      ];
    }
    // The number takes at most a quarter of the height, which leaves room for the other rows.
    const maxFontSize = Math.min(60, Math.floor(size.height / 4));
    if (size.width < WIDE_LAYOUT_WIDTH) {
      const fontSize = getDayCountFontSize(summary.dayCount, contentWidth, maxFontSize);
      return [avatars, <DayCount key="count" summary={summary} fontSize={fontSize} />];
    }
    const fontSize = getDayCountFontSize(
      summary.dayCount,
      contentWidth - 2 * AVATAR_SIZE,
      maxFontSize,
    );
    return [
      <FlexWidget
        key="header"
        style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}
      >
        <DayCount summary={summary} fontSize={fontSize} />
        {avatars}
      </FlexWidget>,
      <MilestoneBar key="milestone" summary={summary} width={contentWidth} />,
    ];
  }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={
        summary
          ? `Day ${summary.dayCount} together, since ${summary.startDateText}`
          : widgetText.unlinkedTitle
      }
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 22,
        justifyContent: 'space-between',
        backgroundGradient: { from, to, orientation: 'TL_BR' },
      }}
    >
      {renderSections()}
    </FlexWidget>
  );
}
