import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BrandMark } from '@/components/shared/BrandMark';
import { FormBody } from '@/components/shared/form/FormBody';
import { IconButton } from '@/components/shared/IconButton';
import { navigateBack } from '@/components/shared/navigateBack';
import { Screen } from '@/components/shared/Screen';

interface AuthScreenProps {
  title: string;
  message: string;
  hasBackButton?: boolean;
  footer: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen before the user has a profile. */
export function AuthScreen({ title, message, hasBackButton, footer, children }: AuthScreenProps) {
  return (
    <Screen hue="accent">
      <View className="h-[60px] justify-end px-6">
        {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      </View>
      <FormBody footer={footer}>
        <View className="items-center gap-1 pb-2">
          <BrandMark size={64} />
          <AppText role="heading" variant="title" className="mt-4 text-center">
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" className="text-center">
            {message}
          </AppText>
        </View>
        {children}
      </FormBody>
    </Screen>
  );
}
