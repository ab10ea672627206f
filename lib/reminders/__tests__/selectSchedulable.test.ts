import { selectSchedulable } from '@/lib/reminders/selectSchedulable';

const createPlanned = (key, triggerAt) => ({ key, triggerAt, title: '', body: '', path: '/' });

const selectKeys = (groupId, planned) => selectSchedulable(groupId, planned, 100).map((n) => n.key);

describe('selectSchedulable', () => {
  it('drops triggers at or before now', () => {
    const planned = [createPlanned('a', 99), createPlanned('b', 100), createPlanned('c', 101)];
    expect(selectKeys('dua', planned)).toEqual(['c']);
  });

  it('keeps one notification per key', () => {
    expect(selectKeys('dua', [createPlanned('a', 200), createPlanned('a', 300)])).toEqual(['a']);
  });

  it('keeps the earliest of both groups within the 64 that iOS holds', () => {
    const planned = Array.from({ length: 80 }, (_, index) =>
      createPlanned(`key-${index}`, 1000 - index),
    );
    const keys = [...selectKeys('prayer', planned), ...selectKeys('dua', planned)];
    expect(keys).toHaveLength(64);
    expect(keys[0]).toBe('key-79');
  });
});
