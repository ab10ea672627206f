import type { DateKey } from '@/lib/dates/dateKey';

/**
 * Paths of the screens that every tab shares. `router.push` opens one on the current tab's stack,
 * so Back returns to where the user came from.
 */

const appendQuery = (path: string, params: Record<string, string | number | undefined>): string => {
  const query = Object.entries(params)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return query ? `${path}?${query}` : path;
};

export const getRoomPath = (roomId: string): string => `/room/${roomId}`;

export const getInvitePath = (roomId: string): string => `/room/${roomId}/invite`;

export const getSurahPath = (surah: number, verse?: number): string =>
  appendQuery(`/quran/surah/${surah}`, { verse });

/** With `roomId`, the part opens as that room's task. */
export const getPartPath = (part: number, roomId?: string): string =>
  appendQuery(`/quran/part/${part}`, { roomId });

/** With `roomId`, the section opens as that room's task. */
export const getCevsenPath = (section: number | 'closing', roomId?: string): string =>
  appendQuery(`/cevsen/${section}`, { roomId });

export const getTaskPath = (room: { id: string; type: string }, index: number): string =>
  room.type === 'hatim' ? getPartPath(index, room.id) : getCevsenPath(index, room.id);

export const getDuaPath = (duaId: string): string => `/dua/${duaId}`;

export type CounterParams = {
  /** Counts toward the user's share in this room. Absent: a personal counter. */
  roomId?: string;
  duaId?: string;
  target?: number;
  /** Reaching the target completes the act of this day's reflection. */
  reflectionDate?: DateKey;
};

export const getCounterPath = (params: CounterParams = {}): string =>
  appendQuery('/counter', params);
