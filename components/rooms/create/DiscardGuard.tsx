import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface Props {
  hasUnsavedInput: boolean;
}

/** Asks before Back, the back gesture or a tab press removes the screen. */
export const DiscardGuard = ({ hasUnsavedInput }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== null}
      title={t('rooms.create.discardTitle')}
      message={t('rooms.create.discardMessage')}
      confirmLabel={t('rooms.create.discard')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
};
