import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenMessage } from '@/components/navigation/FullScreenMessage';
import { Button } from '@/components/ui/Button';

const NotFoundScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <FullScreenMessage
      icon="compass-outline"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    >
      <Button label={t('common.crash.goHome')} onPress={() => router.replace('/')} />
    </FullScreenMessage>
  );
};

export default NotFoundScreen;
