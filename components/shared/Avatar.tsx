import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';
import { getInitial } from '@/lib/domain/text';
import { usePhotoUrl } from '@/lib/stores/photoStore';
import type { Member } from '@/types/account';

import { AppText } from './AppText';

export function getMemberColor({ role }: Pick<Member, 'role'>): ColorName {
  return role === 'me' ? 'accent' : 'partner';
}

export function Avatar({ member, size = 44 }: { member: Member; size?: number }) {
  const url = usePhotoUrl(member.avatarPath, 'thumbnail');
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[getMemberColor(member)] }}
    >
      <AppText
        weight="semiBold"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {getInitial(member.displayName)}
      </AppText>
      {url && (
        <Image
          source={url}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function AvatarPair({
  me,
  partner,
  size = 44,
}: {
  me: Member;
  partner: Member;
  size?: number;
}) {
  return (
    <View className="flex-row items-center">
      <Avatar member={me} size={size} />
      <View className="rounded-full bg-surfaceRaised p-0.5" style={{ marginLeft: -size / 4 }}>
        <Avatar member={partner} size={size} />
      </View>
    </View>
  );
}
