import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useInviteStore } from '@/stores/inviteStore';

export const getJoinHref = (code: string): Href => ({ pathname: '/rooms/join', params: { code } });

/** Opens Join with the code of a link from before onboarding. Call it once, inside the tabs. */
export const usePendingInvite = (): void => {
  const pendingCode = useInviteStore((invite) => invite.pendingCode);
  useEffect(() => {
    if (pendingCode === null) return;
    router.navigate(getJoinHref(pendingCode), { withAnchor: true });
    useInviteStore.reset();
  }, [pendingCode]);
};
