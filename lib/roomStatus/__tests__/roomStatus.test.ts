import { listMemberRows } from '@/lib/roomStatus/memberRows';
import { listMenuActions } from '@/lib/roomStatus/menuActions';
import { listTaskActions } from '@/lib/roomStatus/roomTasks';
import { buildStatusText } from '@/lib/roomStatus/statusText';
import { addRangeEnd } from '@/lib/roomStatus/taskSelection';
import { advanceTime, arrangeRoom, buildZikirRoom } from '@/test/fakeServer/arrangeRoom';
import { stopTestDevices } from '@/test/fakeServer/testDevice';

const SERVER_URL = 'https://halka.example';

beforeEach(() => jest.useFakeTimers());
afterEach(stopTestDevices);

/** Mehmet has read part 1 and holds 2 and 3; Ayşe, the creator, holds 5. */
const arrangeHatim = async () => {
  const arranged = await arrangeRoom();
  const { creator, member, roomId } = arranged;
  member.roomSync.claimTasks(roomId, [1, 2, 3]);
  member.roomSync.completeTask(roomId, 1);
  creator.roomSync.claimTasks(roomId, [5]);
  await advanceTime();
  return arranged;
};

test.each([
  ['member', 1, ['reopen']],
  ['member', 2, ['complete', 'release']],
  ['member', 4, ['take']],
  ['member', 5, []],
  ['creator', 1, ['reopen']],
  ['creator', 2, ['complete', 'reassign', 'release']],
  ['creator', 4, ['take', 'complete', 'assign']],
])('the actions of the %s on part %i are %j', async (role, index, expected) => {
  const arranged = await arrangeHatim();
  const view = arranged[role].getView(arranged.roomId);

  expect(listTaskActions(view, view.tasks[index - 1])).toEqual(expected);
});

test('the creator manages an open room, and a member can only leave it', async () => {
  const { creator, member, roomId } = await arrangeRoom();

  expect(listMenuActions(creator.getView(roomId))).toEqual([
    'split',
    'addPerson',
    'edit',
    'close',
    'delete',
  ]);
  expect(listMenuActions(member.getView(roomId))).toEqual(['leave']);
});

test('a finished room can only be deleted', async () => {
  const { creator, roomId } = await arrangeRoom();

  creator.roomSync.closeRoom(roomId);

  expect(listMenuActions(creator.getView(roomId))).toEqual(['delete']);
});

test("the user's row comes first", async () => {
  const { member, roomId } = await arrangeRoom();

  expect(listMemberRows(member.getView(roomId)).map((row) => row.nickname)).toEqual([
    'Mehmet',
    'Ayşe',
  ]);
});

test('a former member keeps a row, at the end, only with something finished', async () => {
  const { creator, roomId } = await arrangeHatim();
  creator.roomSync.addMember(roomId, 'Babaanne');
  creator.roomSync.addMember(roomId, 'Dede');
  const [, mehmet, , dede] = creator.getView(roomId).members;

  creator.roomSync.removeMember(roomId, mehmet.id);
  creator.roomSync.removeMember(roomId, dede.id);

  expect(listMemberRows(creator.getView(roomId)).map((row) => row.nickname)).toEqual([
    'Ayşe',
    'Babaanne',
    'Mehmet',
  ]);
});

test.each([
  [[], 41, [41]],
  [[41], 41, []],
  [[41], 50, [41, 50]],
  [[41, 50], 7, [7]],
])('range ends %j and a tap on %i give %j', (ends, index, expected) => {
  expect(addRangeEnd(ends, index)).toEqual(expected);
});

test('the status of a hatim lists done, taken and free parts', async () => {
  const { creator, roomId, code } = await arrangeHatim();
  creator.roomSync.editRoom(roomId, {
    title: 'Aile hatmi',
    note: 'Dedemiz için',
    duaDate: '2027-03-05',
  });

  expect(buildStatusText(creator.getView(roomId), 'en', SERVER_URL).split('\n\n')).toEqual([
    'Aile hatmi\nDedemiz için\n1 of 30 read\nDua on Friday, 5 March',
    'Read\n1: Mehmet',
    'Being read\n2–3: Mehmet\n5: Ayşe',
    'Free\n4, 6–30',
    `To join: https://halka.example/join/${code}`,
  ]);
});

test('the status of a closed zikir room has the total, and no name or link', async () => {
  const { creator, roomId } = await arrangeRoom(buildZikirRoom(70_000));
  creator.roomSync.countZikir(roomId, 1200);
  creator.roomSync.closeRoom(roomId);

  expect(buildStatusText(creator.getView(roomId), 'tr', SERVER_URL)).toBe(
    'Tevhid\n1.200 / 70.000 çekildi',
  );
});
