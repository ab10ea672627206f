import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenMessage } from '@/components/navigation/FullScreenMessage';
import { Button } from '@/components/ui/Button';

export const CrashScreen = ({ retry }: ErrorBoundaryProps): ReactElement => {
  const { t } = useTranslation();

  const goHome = async (): Promise<void> => {
    await retry();
    router.replace('/');
  };

  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
    >
      <Button label={t('common.crash.goHome')} onPress={goHome} />
    </FullScreenMessage>
  );
};
