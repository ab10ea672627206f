import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useDuaDateLabel } from '@/hooks/rooms/useDuaDateLabel';
import { showToast } from '@/hooks/showToast';
import type { Room } from '@/lib/api/types';
import { buildInviteLink } from '@/lib/rooms/roomCode';

interface InviteActions {
  link: string;
  shareInvite(): void;
  copyCode(): void;
}

export const useInviteActions = (room: Room): InviteActions => {
  const { t } = useTranslation();
  const { serverUrl, sharing } = useServices();
  const { code, title, type, note } = room;
  const duaDateLabel = useDuaDateLabel(room);
  const link = buildInviteLink(serverUrl, code);

  const showFailure = (): void => showToast(t('rooms.invite.shareFailed'), 'error');

  const shareInvite = (): void => {
    const description = [t(`rooms.invite.message.${type}`, { title }), note, duaDateLabel]
      .filter(Boolean)
      .join('\n');
    const instructions = t('rooms.invite.message.join', { code, link });
    sharing.shareText(`${description}\n\n${instructions}`).catch(showFailure);
  };

  const copyCode = (): void => {
    sharing.copyText(code).then(() => showToast(t('rooms.invite.copied'), 'success'), showFailure);
  };

  return { link, shareInvite, copyCode };
};
