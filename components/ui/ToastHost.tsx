import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { palettes, radii, SCREEN_INSET, spacing, type ColorName } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { ToastKind } from '@/hooks/showToast';

type ToastRenderer = (params: ToastConfigParams<unknown>) => ReactElement;

const createRenderer = (icon: IconName, iconColor: ColorName): ToastRenderer =>
  function renderToast({ text1, isVisible }) {
    return (
      <View aria-hidden={!isVisible} style={styles.toast}>
        <Icon name={icon} color={iconColor} />
        <Text variant="subheadStrong" style={styles.message}>
          {text1}
        </Text>
      </View>
    );
  };

const RENDERERS: Record<ToastKind, ToastRenderer> = {
  info: createRenderer('information-circle', 'accent'),
  success: createRenderer('checkmark-circle', 'success'),
  error: createRenderer('alert-circle', 'danger'),
};

export const ToastHost = (): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider scheme="dark">
      <Toast config={RENDERERS} topOffset={insets.top + spacing.sm} onPress={() => Toast.hide()} />
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_INSET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palettes.dark.surfaceMuted,
    boxShadow: '0 6px 20px #00000040',
  },
  message: { flexShrink: 1 },
});
