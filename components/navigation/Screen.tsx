import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '@/components/brand/Sky';
import { Header, type HeaderProps } from '@/components/navigation/Header';
import { useTabBarHeight } from '@/components/navigation/TabBar';
import { SCREEN_INSET, spacing, type SkyName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const BottomInsetContext = createContext(0);

/** The padding that keeps a Screen's content inside its insets and clear of the tab bar. */
export const useScreenPadding = (): ViewStyle => ({
  paddingHorizontal: SCREEN_INSET,
  paddingTop: spacing.sm,
  paddingBottom: use(BottomInsetContext) + spacing.xl,
});

interface Props extends HeaderProps {
  sky?: SkyName;
  /** Pinned under the header: a progress bar, a status strip, a search field. */
  pinned?: ReactNode;
  /** Pinned above the tab bar: the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen inside the tabs. Only `children` scroll. */
export const Screen = ({ sky, pinned, footer, children, ...headerProps }: Props): ReactElement => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {sky && <Sky name={sky} />}
      <Header {...headerProps} isOnSky={sky !== undefined} />
      {pinned && <View style={styles.pinned}>{pinned}</View>}
      <BottomInsetContext value={footer ? 0 : tabBarHeight}>
        <View style={styles.screen}>{children}</View>
      </BottomInsetContext>
      {footer && (
        <View style={[styles.footer, { paddingBottom: tabBarHeight + spacing.sm }]}>
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            style={styles.fade}
          />
          {footer}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  pinned: { gap: spacing.sm, paddingHorizontal: SCREEN_INSET, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_INSET },
  fade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
});
