import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FontScaleContext } from '@/contexts/FontScaleContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useAppColorScheme } from '@/hooks/useAppColorScheme';
import { i18n } from '@/lib/i18n/i18n';
import type { Services } from '@/lib/services';

interface Props {
  services: Services;
  children: ReactNode;
}

export const AppProviders = ({ services, children }: Props): ReactElement => (
  <ServicesContext value={services}>
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={useAppColorScheme()}>
        <FontScaleContext value={useWindowDimensions().fontScale}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </FontScaleContext>
      </ThemeProvider>
    </I18nextProvider>
  </ServicesContext>
);
