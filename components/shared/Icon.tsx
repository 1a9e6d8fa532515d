import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { colors, getTranslucentColor, type ColorName } from '@/constants/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Icons are decorative; the control around one carries the label. */
export function Icon({ name, color = 'textPrimary', size = 20 }: IconProps) {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}

/** An icon on a square tinted in its own color. `size` is the side of the square. */
export function IconTile({ name, color = 'accent', size = 44 }: IconProps) {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: getTranslucentColor(color, 0.14),
      }}
    >
      <Icon name={name} color={color} size={size * 0.46} />
    </View>
  );
}
