import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/hooks/showToast';
import { resetPersonalData } from '@/stores/persistedStores';

export const ResetRow = (): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = (): void => {
    resetPersonalData();
    showToast(t('settings.reset.done'), 'success');
  };

  return (
    <>
      <Row
        isDestructive
        icon="trash-outline"
        title={t('settings.reset.title')}
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isOpen}
        title={t('settings.reset.question')}
        message={t('settings.reset.message')}
        confirmLabel={t('settings.reset.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
