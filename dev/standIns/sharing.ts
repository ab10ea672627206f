import type { Sharing } from '@/lib/device/sharing';

/** Desktop browsers have no share sheet, so shared text goes to the clipboard and the console. */
export const createSharingStandIn = (): Sharing => ({
  shareText: (text) => {
    console.info(`Shared text:\n${text}`);
    return navigator.clipboard.writeText(text);
  },
  copyText: (text) => navigator.clipboard.writeText(text),
});
