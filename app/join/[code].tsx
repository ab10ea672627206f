import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { getJoinHref } from '@/hooks/rooms/usePendingInvite';
import { useInviteStore } from '@/stores/inviteStore';
import { useProfileStore } from '@/stores/profileStore';

/** The target of halka://join/CODE. `dismissTo` reuses the screens that are already open. */
const InviteLinkScreen = (): null => {
  const { code } = useLocalSearchParams<{ code: string }>();

  useFocusEffect(
    useCallback(() => {
      if (useProfileStore.getState().nickname !== null) {
        router.dismissTo(getJoinHref(code), { withAnchor: true });
        return;
      }
      useInviteStore.setState({ pendingCode: code });
      router.dismissTo('/onboarding');
    }, [code]),
  );

  return null;
};

export default InviteLinkScreen;
