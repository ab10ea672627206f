import type { Task } from '@/lib/api/types';
import { parseDateKey } from '@/lib/dates/dateKey';
import { formatters } from '@/lib/i18n/formatters';
import { i18n } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/language';
import { formatIndexRuns } from '@/lib/rooms/indexRuns';
import { buildInviteLink } from '@/lib/rooms/roomCode';
import { getFreeIndexes } from '@/lib/rooms/tasks';
import { groupTasksByAssignee } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

const listTaskLines = ({ tasks, members }: RoomView, state: Task['state']): string[] => {
  if (state === 'free') return [formatIndexRuns(getFreeIndexes(tasks))].filter(Boolean);
  const groups = groupTasksByAssignee(tasks.filter((task) => task.state === state));
  return [...groups].map(([memberId, memberTasks]) => {
    const nickname = members.find((member) => member.id === memberId)?.nickname ?? '';
    return `${formatIndexRuns(memberTasks.map((task) => task.index))}: ${nickname}`;
  });
};

/** The room as plain text for a group chat. A zikir room gives its total and no one's own count. */
export const buildStatusText = (view: RoomView, language: Language, serverUrl: string): string => {
  const t = i18n.getFixedT(language);
  const { title, note, type, duaDate, status, code, target } = view.room;
  const totals = { doneCount: view.progress.doneCount, target };
  const date = duaDate && formatters[language].formatDate(parseDateKey(duaDate), 'weekdayDayMonth');

  const summary = [
    title,
    note,
    t(type === 'zikir' ? 'room.status.zikirTotal' : 'room.summary.done', totals),
    date && t('room.duaDate.on', { date }),
  ];
  const taskLists = (['done', 'assigned', 'free'] as const).map((state) => {
    const lines = listTaskLines(view, state);
    return lines.length > 0 ? [t(`room.state.${state}`), ...lines] : [];
  });
  const invitation =
    status === 'open' && t('room.status.join', { link: buildInviteLink(serverUrl, code) });

  return [summary, ...taskLists, [invitation]]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
};
