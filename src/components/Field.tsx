import { use, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useDirection } from '@/lib/i18n/language';
import { colors, fonts, textStyles } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { InsideSheet } from './Sheet';
import { SheetInput } from './SheetInput';
import { MAX_FONT_SCALE, Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** For a field whose surroundings name it. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows the field as wrong when its message stands elsewhere. */
  invalid?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Field(allProps: FieldProps) {
  const {
    label,
    hideLabel,
    hint,
    error,
    invalid,
    icon,
    trailing,
    className = '',
    style,
    ...props
  } = allProps;
  const insideSheet = use(InsideSheet);
  const Input = insideSheet ? SheetInput : TextInput;
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? 'border-brand' : 'border-hairline';
  const border = error || invalid ? 'border-danger' : calmBorder;
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text aria-hidden variant="small" medium color="slate">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center rounded-control border bg-surface ${border} ${icon ? 'ps-3.5' : ''}`}
      >
        {icon && <Icon name={icon} size={20} color={colors.muted} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS leaves an input that scrolls itself under the keyboard, so on a page it grows instead.
          scrollEnabled={insideSheet}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            inputStyle,
            { textAlign },
            props.multiline && multilineStyle,
            insideSheet && sheetStyle,
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingHorizontal: 14,
  // One line is centred anyway, and padding would clip the dots under Arabic letters.
  paddingVertical: 0,
  color: colors.ink,
  fontFamily: fonts.regular,
  fontSize: textStyles.strong.size,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

const multilineStyle = { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' } as const;
const sheetStyle = { maxHeight: 180 };
