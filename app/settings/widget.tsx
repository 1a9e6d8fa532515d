import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { ChoiceChips } from '@/components/shared/form/ChoiceChips';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { WidgetInstructions } from '@/components/widget/WidgetInstructions';
import { WidgetPreview, type WidgetSize } from '@/components/widget/WidgetPreview';
import { getServices } from '@/lib/services/registry';
import { showErrorToast, showToast } from '@/lib/stores/feedbackStore';

const SIZE_CHOICES = [
  { value: 'small', label: 'Small' },
  { value: 'wide', label: 'Wide' },
] as const;

async function pinWidget(): Promise<void> {
  if (await getServices().widgetPublisher.requestPin?.()) return;
  showToast({ message: "Your home screen can't add it from here. Follow the steps below." });
}

export default function WidgetScreen() {
  const [size, setSize] = useState<WidgetSize>('small');
  return (
    <Screen hue="accent" edges={['top', 'bottom']}>
      <TitleBar title="widget" navigation="back" />
      <ScrollContent>
        <WidgetPreview size={size} />
        <View className="items-center">
          <ChoiceChips label="Widget size" choices={SIZE_CHOICES} value={size} onChange={setSize} />
        </View>
        <AppText variant="secondary" color="textSecondary" className="text-center">
          It counts each day by itself. A tap opens the app.
        </AppText>
        {getServices().widgetPublisher.requestPin && (
          <ActionButton
            icon="add"
            label="Add to home screen"
            onPress={() => pinWidget().catch(showErrorToast)}
          />
        )}
        <WidgetInstructions />
      </ScrollContent>
    </Screen>
  );
}
