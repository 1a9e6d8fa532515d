import { HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  tint,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { DaySummary } from '@/types/widget';

export interface IosAvatar {
  initial: string;
  color: string;
  imageUri?: string;
}

/** Stored in UserDefaults, which cannot hold `null`: an absent value is an absent key. */
export interface IosWidgetProps {
  url: string;
  theme: Record<'title' | 'caption' | 'initial' | 'progress', string> & { gradient: string[] };
  avatars: IosAvatar[];
  text: { unlinkedTitle: string; unlinkedMessage: string };
  summary?: DaySummary;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its
 * parameters and `@expo/ui`, and no syntax that needs a Babel helper, such as array spread.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  // WidgetKit draws its loading placeholder with no props.
  if (!props.theme) return <Text modifiers={[containerBackground('clear', 'widget')]}>D-day</Text>;

  const { url, theme, avatars, text, summary } = props;
  const { widgetFamily, widgetRenderingMode, widgetContentMargins } = environment;
  const isMedium = widgetFamily === 'systemMedium';
  const isFullColor = widgetRenderingMode === 'fullColor';

  // The last timeline entry is drawn again on later dates, until the app is next opened.
  const getDayIndex = (date: Date) =>
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / 86_400_000;
  const overdueDayCount = Math.max(0, getDayIndex(new Date()) - getDayIndex(environment.date));
  const title = summary ? `D+${summary.dayCount + overdueDayCount}` : text.unlinkedTitle;
  const caption = summary ? `Since ${summary.startDateText}` : text.unlinkedMessage;

  const renderText = (content: string, size: number, color: string) => (
    <Text
      modifiers={[
        font({ size, weight: size > 24 ? 'thin' : 'regular' }),
        foregroundStyle(color),
        lineLimit(summary ? 1 : 2),
        minimumScaleFactor(0.5),
      ]}
    >
      {content}
    </Text>
  );

  const renderAvatar = ({ initial, color, imageUri }: IosAvatar, index: number) => (
    <ZStack
      key={index}
      modifiers={[
        frame({ width: 40, height: 40 }),
        // A tinted home screen keeps only opacity, so an opaque circle would hide its initial.
        background(isFullColor ? color : `${color}40`),
        clipShape('circle'),
      ]}
    >
      {imageUri ? (
        <Image
          uiImage={imageUri}
          modifiers={[resizable(), widgetAccentedRenderingMode('fullColor')]}
        />
      ) : (
        <Text modifiers={[font({ size: 17, weight: 'semibold' }), foregroundStyle(theme.initial)]}>
          {initial}
        </Text>
      )}
    </ZStack>
  );

  const renderColumn = (children: ReactNode[], isOnHomeScreen: boolean) => {
    const gradient = {
      type: 'linearGradient' as const,
      colors: theme.gradient,
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 1, y: 1 },
    };
    // iOS 16 has neither content margins nor container backgrounds.
    const legacyModifiers =
      isOnHomeScreen && !widgetContentMargins ? [padding({ all: 16 }), background(gradient)] : [];
    const modifiers = [frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' })]
      .concat(legacyModifiers)
      .concat(containerBackground(isOnHomeScreen ? gradient : 'clear', 'widget'), widgetURL(url));
    return (
      <VStack alignment="leading" spacing={0} modifiers={modifiers}>
        {children}
      </VStack>
    );
  };

  if (widgetFamily === 'accessoryInline') {
    return (
      <Text modifiers={[containerBackground('clear', 'widget'), widgetURL(url)]}>{title}</Text>
    );
  }
  const titleText = renderText(title, summary ? (isMedium ? 54 : 40) : 17, theme.title);
  const captionText = renderText(caption, 12, theme.caption);
  if (widgetFamily === 'accessoryRectangular') return renderColumn([titleText, captionText], false);

  const avatarPair = (
    <HStack spacing={-9} modifiers={[accessibilityHidden()]}>
      {avatars.map(renderAvatar)}
    </HStack>
  );
  const spacer = <Spacer minLength={0} />;
  if (!summary || !isMedium || overdueDayCount > 0) {
    return renderColumn([avatarPair, spacer, titleText, captionText], true);
  }
  return renderColumn(
    [
      <HStack key="header">{[titleText, spacer, avatarPair]}</HStack>,
      captionText,
      spacer,
      <ProgressView
        key="progress"
        value={summary.milestoneFraction}
        modifiers={[tint(theme.progress), padding({ bottom: 6 })]}
      />,
      <HStack key="milestone">
        {renderText(summary.milestoneTitle, 12, theme.caption)}
        {spacer}
        {renderText(summary.milestoneTiming, 12, theme.caption)}
      </HStack>,
    ],
    true,
  );
}
