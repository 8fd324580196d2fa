import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface Props<Value> {
  label: string;
  /** An `alert` shows as a dot, and is read out after the label. */
  options: readonly { value: Value; label: string; alert?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  // Equal widths would be too small for the longest label.
  const widthClass = useIsNarrowLayout() ? 'shrink grow' : 'flex-1';
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-control bg-track p-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.alert ? `${option.label}, ${option.alert}` : option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-touch ${widthClass} justify-center rounded-inner border px-1 ${
              selected ? 'border-hairline bg-white' : 'border-transparent bg-track'
            }`}
          >
            <Text
              align="center"
              medium={selected}
              color={selected ? 'brand' : 'slate'}
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
            {!!option.alert && <View className="absolute end-1.5 top-1.5 h-2 w-2 rounded-full bg-danger" />}
          </Touchable>
        );
      })}
    </View>
  );
}
