import { describeNotice } from '@/hooks/rooms/describeNotice';
import { showToast } from '@/hooks/showToast';
import { useSyncNotices } from '@/hooks/sync/useSyncNotices';
import type { SyncNotice } from '@/lib/sync/notices';

const showNotice = (notice: SyncNotice): void => {
  const isError = notice.kind === 'writeRefused' || notice.kind === 'storageFailed';
  showToast(describeNotice(notice), isError ? 'error' : 'info');
};

/** Shows one toast for each sync notice. Call it once, at the root. */
export const useRoomNotices = (): void => useSyncNotices(showNotice);
