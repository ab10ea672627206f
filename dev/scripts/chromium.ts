import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The headless shell comes first: it opens a page in a fraction of the full browser's time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const findChromium = (): string => {
  const candidates = [process.env.CHROMIUM_PATH, ...EXECUTABLE_NAMES];
  const executablePath = candidates
    .map((candidate) => candidate && which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return executablePath;
};

export const getLaunchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
});
