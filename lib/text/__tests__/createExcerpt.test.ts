import { createExcerpt } from '@/lib/text/createExcerpt';

test('a short text is unchanged', () => {
  expect(createExcerpt('Glory be to Allah.')).toBe('Glory be to Allah.');
});

test('a long text is cut after a whole word, without its punctuation', () => {
  expect(
    createExcerpt(
      'Indeed, Allah orders justice and good conduct and giving to relatives, forbidding oppression',
    ),
  ).toBe('Indeed, Allah orders justice and good conduct and giving to relatives…');
});
