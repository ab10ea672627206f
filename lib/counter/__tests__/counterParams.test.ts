import { parseCounterParams } from '@/lib/counter/counterParams';

test('valid parameters are kept, with the target as a number', () => {
  expect(
    parseCounterParams({ duaId: 'tevhid', target: '33', reflectionDate: '2027-01-15', other: 'x' }),
  ).toEqual({ duaId: 'tevhid', target: 33, reflectionDate: '2027-01-15' });
});

test.each([
  { target: '0' },
  { target: '1.5' },
  { target: '1000001' },
  { reflectionDate: 'yesterday' },
  { roomId: ['a', 'b'] },
  { roomId: '' },
])('%j counts as absent', (params) => {
  expect(parseCounterParams({ duaId: 'tevhid', ...params })).toEqual({ duaId: 'tevhid' });
});
