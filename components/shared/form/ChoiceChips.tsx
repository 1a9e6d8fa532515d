import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { playSelectionHaptic } from '../haptics';
import { Icon, type IconName } from '../Icon';

interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceChips<Value>({ label, choices, value, onChange }: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Pressable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(choice.value);
            }}
            className={`min-h-11 flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70 ${isSelected ? 'border-accent bg-accent' : 'border-borderDefault bg-surfaceRaised'}`}
          >
            {choice.icon && <Icon name={choice.icon} color={color} size={16} />}
            <AppText variant="secondary" weight={isSelected ? 'semiBold' : 'medium'} color={color}>
              {choice.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
