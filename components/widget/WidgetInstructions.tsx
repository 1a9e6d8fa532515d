import { Platform, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Surface } from '@/components/shared/Surface';

const iosSteps = [
  'Touch and hold an empty spot on your Home Screen.',
  'Tap Edit, then Add Widget, and search for Twofold.',
  'Pick a size and tap Add Widget. It fits your Lock Screen too.',
];

const androidSteps = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Widgets and find Twofold.',
  'Drag D-day into place. Stretch it wide to see your next milestone.',
];

export function WidgetInstructions() {
  const steps = Platform.OS === 'android' ? androidSteps : iosSteps;
  return (
    <Surface>
      <AppText role="heading" variant="label">
        How to add it
      </AppText>
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-center gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-accent/15">
            <AppText variant="caption" weight="semiBold" color="accent">
              {index + 1}
            </AppText>
          </View>
          <AppText variant="secondary" className="flex-1">
            {step}
          </AppText>
        </View>
      ))}
    </Surface>
  );
}
