import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

/** Create and Join. From any tab they open above the room list. */
export const RoomActions = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t('rooms.list.create')}
        icon="add"
        onPress={() => router.navigate('/rooms/create', { withAnchor: true })}
      />
      <Button
        label={t('rooms.list.join')}
        icon="enter-outline"
        variant="secondary"
        onPress={() => router.navigate('/rooms/join', { withAnchor: true })}
      />
    </ButtonRow>
  );
};
