import { View } from 'react-native';

/** Two overlapping circles, one in each partner's color. `size` is a circle's diameter. */
export function BrandMark({ size }: { size: number }) {
  const circleStyle = { width: size, height: size };
  return (
    <View className="flex-row" aria-hidden>
      <View className="rounded-full bg-accent" style={circleStyle} />
      <View
        className="rounded-full bg-partner/80"
        style={[circleStyle, { marginLeft: -size * 0.38 }]}
      />
    </View>
  );
}
