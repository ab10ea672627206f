import { resolveServerUrl } from '@/lib/serverUrl';

test('a configured address wins, without its trailing slash', () => {
  expect(
    resolveServerUrl({ configuredUrl: 'https://halka.example/', bundlerHostUri: 'laptop:8081' }),
  ).toBe('https://halka.example');
});

test("a development build uses the bundler's host", () => {
  expect(resolveServerUrl({ bundlerHostUri: 'laptop.local:8081' })).toBe(
    'http://laptop.local:8000',
  );
});

test('a build with neither address names the missing setting', () => {
  expect(() => resolveServerUrl({})).toThrow('EXPO_PUBLIC_SERVER_URL');
});
