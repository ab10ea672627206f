import * as fc from 'fast-check';

import { clampDelta, rebalanceShares } from '@/lib/rooms/zikirShares';
import { buildMember, buildRoom, buildShare, buildState } from '@/test/fakeServer/recordFactories';

const rebalance = (target, members) =>
  rebalanceShares(
    buildState({
      room: buildRoom({ type: 'zikir', target }),
      members: members.map(({ removed = false }, index) => buildMember(`m${index}`, { removed })),
      shares: members.map(({ count = 0 }, index) => buildShare(`m${index}`, { count })),
    }),
  );

it('splits 100 among three members as 34, 33 and 33', () => {
  expect(rebalance(100, [{}, {}, {}]).map(({ share }) => share)).toEqual([34, 33, 33]);
});

it('splits only what remains, and leaves a removed member their count', () => {
  const shares = rebalance(100, [{ count: 40 }, { count: 9, removed: true }, {}]);

  expect(shares.map(({ share }) => share)).toEqual([66, 9, 25]);
});

it('always adds up to the target and reduces no count', () => {
  const member = fc.record({ count: fc.nat(5000), removed: fc.boolean() });
  const property = fc.property(fc.array(member), fc.nat(1_000_000), (others, remaining) => {
    const members = [{ count: 1, removed: false }, ...others];
    const target = members.reduce((total, { count }) => total + count, remaining);

    const shares = rebalance(target, members);

    const owed = shares.map(({ share, count }, index) => (members[index].removed ? count : share));
    expect(owed.reduce((total, amount) => total + amount)).toBe(target);
    expect(shares.map(({ count }) => count)).toEqual(members.map(({ count }) => count));
    expect(shares.filter(({ share, count }) => share < count)).toEqual([]);
  });
  fc.assert(property, { seed: 786 });
});

it.each([
  [{ share: 3, count: 25 }, 10, 5],
  [{ share: 0, count: 0 }, 50, 10],
  [{ share: 1, count: 40 }, 1, 0],
  [{ share: 1, count: 40 }, -1, -1],
  [{ share: 3, count: 2 }, -5, -2],
])('on %j applies of %d only %d', (share, delta, expected) => {
  expect(clampDelta(buildShare('a', share), delta)).toBe(expected);
});
