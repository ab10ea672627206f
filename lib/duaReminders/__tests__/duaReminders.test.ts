import { planDuaReminders } from '@/lib/duaReminders/duaReminders';

const createView = ({ room = {}, ...fields } = {}) => ({
  room: { id: 'r1', title: 'Aile hatmi', status: 'open', duaDate: '2027-03-01', ...room },
  myTasks: [{ index: 7, state: 'assigned' }],
  myShare: null,
  ...fields,
});

describe('planDuaReminders', () => {
  it('plans 10:00 on the day before the dua, with the path of the room', () => {
    expect(planDuaReminders([createView()])).toEqual([
      {
        key: 'r1',
        title: 'Aile hatmi',
        body: 'The dua is tomorrow. Your share is here whenever you are ready.',
        triggerAt: new Date(2027, 1, 28, 10).getTime(),
        path: '/(tabs)/(rooms)/room/r1',
      },
    ]);
  });

  it('plans one for a zikir count below its share', () => {
    const view = createView({ myTasks: [], myShare: { count: 349, share: 350 } });
    expect(planDuaReminders([view])).toHaveLength(1);
  });

  it.each([
    ['a room without a dua date', { room: { duaDate: null } }],
    ['a closed room', { room: { status: 'closed' } }],
    ['a member without a task', { myTasks: [] }],
    ['a member whose tasks are done', { myTasks: [{ index: 7, state: 'done' }] }],
    ['a zikir count at its share', { myTasks: [], myShare: { count: 350, share: 350 } }],
  ])('plans nothing for %s', (_description, fields) => {
    expect(planDuaReminders([createView(fields)])).toEqual([]);
  });
});
