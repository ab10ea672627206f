import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabGlow } from '@/components/navigation/TabGlow';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

const TAB_HEIGHT = 56;

export const TABS = [
  { name: 'home', icon: 'home' },
  { name: 'adhan', icon: 'time' },
  { name: 'read', icon: 'book' },
  { name: 'rooms', icon: 'people' },
  { name: 'reflect', icon: 'sparkles' },
] as const;

export const useTabBarHeight = (): number => TAB_HEIGHT + useSafeAreaInsets().bottom;

export const TabBar = ({ state, navigation }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { haptics } = useServices();
  const height = useTabBarHeight();

  const selectTab = (index: number): void => {
    const route = state.routes[index];
    if (!route) return;
    haptics.playSelection();
    // The active tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  };

  return (
    <View style={[styles.bar, { height }]}>
      <BlurView tint={scheme} intensity={40} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: `${colors.background}F0` }]} />
      <TabGlow activeIndex={state.index} tabCount={TABS.length} height={TAB_HEIGHT} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'primary' : 'textSecondary';
          return (
            <PressableScale
              key={name}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isActive}
              onPress={() => selectTab(index)}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={isActive && styles.activeLabel}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: { flexDirection: 'row', height: TAB_HEIGHT },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  activeLabel: { fontWeight: '600' },
});
