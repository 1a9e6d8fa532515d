import { Text } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { splitLinks } from '@/lib/domain/messageText';

import { openLink } from './openLink';

interface MessageTextProps {
  text: string;
  isOwn: boolean;
  /** A link takes the touch from the bubble around it, so it handles the long press too. */
  onLongPress(): void;
}

export function MessageText({ text, isOwn, onLongPress }: MessageTextProps) {
  return (
    <AppText color={isOwn ? 'onAccent' : 'textPrimary'}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(url)}
            onLongPress={onLongPress}
            className={isOwn ? 'underline' : 'text-partner underline'}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}
