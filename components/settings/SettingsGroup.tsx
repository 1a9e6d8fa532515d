import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Surface } from '@/components/shared/Surface';

interface SettingsGroupProps {
  title?: string;
  /** Shown between the title and the rows. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A titled card whose children are rows with a line between them. */
export function SettingsGroup({ title, notice, children }: SettingsGroupProps) {
  return (
    <View className="gap-2.5">
      {title ? (
        <AppText role="heading" variant="label" className="mt-2">
          {title}
        </AppText>
      ) : null}
      {notice}
      <Surface className="px-4">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-borderDefault/60' : ''}>
            {row}
          </View>
        ))}
      </Surface>
    </View>
  );
}
