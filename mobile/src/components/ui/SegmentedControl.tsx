import { View } from 'react-native';

import { joinClassNames } from './joinClassNames';
import { SurfaceContext, useSurface } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const surface = useSurface();
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      className={joinClassNames(
        'flex-row flex-wrap rounded-control',
        surface === 'light' ? 'bg-surfaceSunken' : 'bg-surfaceInverseRaised',
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            className="max-w-full grow p-1"
          >
            <View
              className={joinClassNames(
                'grow justify-center rounded-[11px] px-0.5 py-1',
                isSelected && 'bg-surface',
              )}
            >
              <SurfaceContext value={isSelected ? 'light' : surface}>
                <Text
                  variant="secondaryStrong"
                  color={isSelected ? 'primary' : 'secondary'}
                  className="text-center"
                >
                  {option.label}
                </Text>
              </SurfaceContext>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
