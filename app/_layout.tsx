import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackgroundWork } from '@/components/navigation/BackgroundWork';
import { FullScreenMessage } from '@/components/navigation/FullScreenMessage';
import { RootStack } from '@/components/navigation/RootStack';
import { SheetHost } from '@/components/navigation/SheetHost';
import { Button } from '@/components/ui/Button';
import { ToastHost } from '@/components/ui/ToastHost';
import { useTheme } from '@/contexts/ThemeContext';
import { useStartup } from '@/hooks/useStartup';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

const RootLayout = (): ReactElement | null => {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { status, retry } = useStartup();

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'error') {
    return (
      <FullScreenMessage
        icon="alert-circle-outline"
        title={t('common.startupError.title')}
        message={t('common.startupError.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </FullScreenMessage>
    );
  }

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <BackgroundWork />
      <SheetHost>
        <RootStack />
      </SheetHost>
      <ToastHost />
    </>
  );
};

export default RootLayout;
