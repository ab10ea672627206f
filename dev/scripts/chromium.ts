import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const findChromium = (): string => {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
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
