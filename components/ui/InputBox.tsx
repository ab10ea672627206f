import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { IsInSheetContext } from '@/components/ui/Sheet';
import { radii, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props extends TextInputProps {
  /** Lets a form focus its first invalid field. */
  inputRef?(input: unknown): void;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered input under TextField and SearchField. */
export const InputBox = ({
  inputRef,
  hasError = false,
  leading,
  trailing,
  style,
  onBlur,
  ...inputProps
}: Props): ReactElement => {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const focusColor = isFocused ? colors.primary : colors.track;

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : focusColor },
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <Input
        ref={inputRef}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.control },
  leading: { marginLeft: spacing.lg, marginRight: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
