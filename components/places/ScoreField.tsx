import { Pressable, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Field } from '@/components/shared/form/Field';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { SCORES } from '@/lib/domain/placeVisits';

import { getScoreLabel } from './placeAppearance';

interface ScoreFieldProps {
  value: number | null;
  error?: string;
  onChange(score: number): void;
}

export function ScoreField({ value, error, onChange }: ScoreFieldProps) {
  const unselectedClasses = `bg-surfaceRaised ${error ? 'border-danger' : 'border-borderDefault'}`;
  return (
    <Field label="Your score" hint={value ? getScoreLabel(value) : '5 is best'} error={error}>
      <View role="radiogroup" aria-label="Your score" className="flex-row gap-2">
        {SCORES.map((score) => (
          <Pressable
            key={score}
            role="radio"
            aria-label={`${score}, ${getScoreLabel(score)}`}
            aria-checked={score === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(score);
            }}
            className={`min-h-14 flex-1 items-center justify-center rounded-inner border active:opacity-70 ${score === value ? 'border-accent bg-accent' : unselectedClasses}`}
          >
            <AppText variant="statistic" color={score === value ? 'onAccent' : 'textSecondary'}>
              {score}
            </AppText>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
