import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement => {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.surface }]}>
              <Text
                variant={isSelected ? 'subheadStrong' : 'subhead'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
};

const THUMB_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  segment: { flex: 1, minHeight: TOUCH_TARGET, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - THUMB_INSET,
  },
});
