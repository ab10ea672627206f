import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useScreenPadding } from '@/components/navigation/Screen';
import { spacing } from '@/constants/theme';

/** Room under the focused field for its error and the button that follows it. */
export const KEYBOARD_CLEARANCE = 120;

interface Props {
  /** Keeps the focused field above the keyboard. */
  hasFields?: boolean;
  children: ReactNode;
}

export const ScreenScrollView = ({ hasFields = false, children }: Props): ReactElement => {
  const scrollProps = {
    contentContainerStyle: { ...styles.content, ...useScreenPadding() },
    keyboardShouldPersistTaps: 'handled',
    children,
  } as const;

  return hasFields ? (
    <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_CLEARANCE} />
  ) : (
    <ScrollView {...scrollProps} />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
