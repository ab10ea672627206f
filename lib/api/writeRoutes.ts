import type { RoomWrite } from '@/lib/api/types';

interface WriteRoute {
  /** Relative to `/rooms/{roomId}/`. */
  path: string;
  body: object;
}

export const getWriteRoute = ({ op, payload }: RoomWrite): WriteRoute => {
  switch (op) {
    case 'claim':
    case 'distribute':
      return { path: `tasks/${op}`, body: payload };
    case 'claimBatch':
      return { path: 'tasks/claim-batch', body: payload };
    case 'release':
    case 'complete':
    case 'reopen':
      return { path: `tasks/${payload.index}/${op}`, body: {} };
    case 'reassign':
      return { path: `tasks/${payload.index}/reassign`, body: { memberId: payload.memberId } };
    case 'addMember':
      return { path: 'members', body: payload };
    case 'removeMember':
      return { path: `members/${payload.memberId}/remove`, body: {} };
    case 'edit':
    case 'leave':
    case 'close':
      return { path: op, body: payload };
    case 'zikirDelta':
      return { path: 'zikir-deltas', body: payload };
  }
};
