import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { palettes, type ColorName, type Colors, type ColorScheme } from '@/constants/theme';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** Lifts a card off the page: a soft shadow in light mode, a hairline in dark mode. */
  elevation: ViewStyle;
  /** Emphasis on a sky. Gold is below 4.5:1 on the light skies. */
  skyAccentColor: ColorName;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: palettes.light,
    skyAccentColor: 'text',
    elevation: { borderWidth: 1, borderColor: '#EFEBE1', boxShadow: '0 2px 10px #3C2E0A0F' },
  },
  dark: {
    scheme: 'dark',
    colors: palettes.dark,
    skyAccentColor: 'accentText',
    elevation: { borderWidth: 1, borderColor: palettes.dark.separator },
  },
};

const ThemeContext = createContext(THEMES.light);

interface Props {
  scheme: ColorScheme;
  children: ReactNode;
}

export const ThemeProvider = ({ scheme, children }: Props): ReactElement => (
  <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>
);

export const useTheme = (): Theme => use(ThemeContext);
