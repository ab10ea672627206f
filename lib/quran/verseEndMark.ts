const END_OF_AYAH = '\u06DD';
const ARABIC_INDIC_ZERO = 0x0660;

/** The font draws the digits that follow U+06DD inside its ornament. */
export const formatVerseEndMark = (verseNumber: number): string =>
  END_OF_AYAH +
  String(verseNumber).replace(/\d/g, (digit) =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
