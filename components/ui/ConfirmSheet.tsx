import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called on cancel, and before `onConfirm`. */
  onClose(): void;
}

export const ConfirmSheet = ({
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: Props): ReactElement => {
  const { t } = useTranslation();

  // The buttons stay on screen while the sheet slides away; a second tap then does nothing.
  const handleConfirm = (): void => {
    if (!sheetProps.isOpen) return;
    sheetProps.onClose();
    onConfirm();
  };

  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={t('common.cancel')} variant="plain" onPress={sheetProps.onClose} />
    </Sheet>
  );
};
