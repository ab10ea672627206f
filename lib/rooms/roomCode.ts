export const ROOM_CODE_LENGTH = 6;
/** A–Z and 2–9, without the look-alikes O, I, 0 and 1. */
export const ROOM_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const CODE_PATTERN = new RegExp(`^[${ROOM_CODE_ALPHABET}]{${ROOM_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/join\/([a-z0-9]+)/gi;
/** A word of six characters, or two groups of three as the code screen shows them. */
const CANDIDATE_PATTERN = /\b[A-Z0-9]{3}[ -]?[A-Z0-9]{3}\b|\b[A-Za-z0-9]{6}\b/g;

/** Upper case without separators or diacritics: Ç, Ğ, Ş and Ü are slips on a Turkish keyboard. */
export const normalizeRoomCode = (input: string): string =>
  input
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}\p{Pd}\s._]/gu, '')
    .toUpperCase();

const isRoomCode = (text: string): boolean => CODE_PATTERN.test(text);

const findCodeInMessage = (message: string): string | null => {
  // An ordinary six-letter word ("hatmet") can spell a code, so it needs upper case or a digit.
  const candidates = (message.match(CANDIDATE_PATTERN) ?? [])
    .filter((word) => /\d/.test(word) || word === word.toUpperCase())
    .map(normalizeRoomCode)
    .filter(isRoomCode);
  const withDigit = candidates.filter((code) => /\d/.test(code));
  const [code, ...others] = new Set(withDigit.length > 0 ? withDigit : candidates);
  return others.length === 0 ? (code ?? null) : null;
};

/** The code in typed text, an invite link or a pasted message; null if none or ambiguous. */
export const parseRoomCode = (input: string): string | null => {
  const linkedCodes = [...input.matchAll(LINK_PATTERN)].map((match) => match[1] ?? '');
  const code = [...linkedCodes, input].map(normalizeRoomCode).find(isRoomCode);
  return code ?? findCodeInMessage(input);
};

/** The https link to the server's invite page. Chat apps do not link custom schemes. */
export const buildInviteLink = (serverUrl: string, code: string): string =>
  `${serverUrl.replace(/\/+$/, '')}/join/${code}`;
