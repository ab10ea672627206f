import { describeNotice } from '@/hooks/rooms/describeNotice';
import { i18n } from '@/lib/i18n/i18n';

const room = { title: 'Aile', type: 'hatim' };

const createRefusal = (op, payload, code, type = 'hatim') => ({
  kind: 'writeRefused',
  room: { ...room, type },
  write: { op, payload },
  code,
});

afterEach(() => i18n.changeLanguage('en'));

describe('describeNotice', () => {
  it.each([
    [
      'Aile: Part 7 could not be taken. Someone else has already taken it.',
      createRefusal('claim', { index: 7 }, 'task_taken'),
    ],
    [
      'Aile: No task could be taken. Everything has been taken.',
      createRefusal('claim', {}, 'no_free_task'),
    ],
    [
      'Aile: Sections 41–43 could not be taken. Someone else has already taken it.',
      createRefusal('claimBatch', { indexes: [41, 42, 43] }, 'task_taken', 'cevsen'),
    ],
    [
      'Aile: Part 2 could not be marked done. That task is no longer yours.',
      createRefusal('complete', { index: 2 }, 'not_assignee'),
    ],
    [
      'Aile: Ali could not be added. Nickname taken in this room',
      createRefusal('addMember', { nickname: 'Ali' }, 'nickname_taken'),
    ],
    ['Aile: Your changes were not saved. Room closed', createRefusal('edit', {}, 'room_closed')],
    [
      'Aile: 1,200 counts were not added, because the room had finished.',
      { kind: 'countsNotAdded', room, count: 1200, reason: 'roomFinished' },
    ],
    [
      'Aile: 1 count was not added. A count can reach at most ten times its share.',
      { kind: 'countsNotAdded', room, count: 1, reason: 'limit' },
    ],
    ['You were removed from “Aile”.', { kind: 'roomEvicted', room, code: 'member_removed' }],
    ['“Aile” was deleted.', { kind: 'roomEvicted', room, code: 'room_not_found' }],
    ['Could not save to this phone. Check that it has free space.', { kind: 'storageFailed' }],
  ])('gives: %s', (expected, notice) => {
    expect(describeNotice(notice)).toBe(expected);
  });

  it('uses the current language', async () => {
    await i18n.changeLanguage('tr');
    expect(describeNotice(createRefusal('claim', { index: 7 }, 'task_taken'))).toBe(
      'Aile: 7. cüz alınamadı. Başka biri daha önce almış.',
    );
  });

  it('keeps a title that looks like a placeholder as typed', () => {
    const notice = { ...createRefusal('edit', {}, 'room_closed'), room: { title: '{{reason}}' } };
    expect(describeNotice(notice)).toBe('{{reason}}: Your changes were not saved. Room closed');
  });
});
