const NON_ASCII_PATTERN = /[^ -~]/;
const PADDED_DIGIT_COUNT = 8;

/** Removes case and accents, so that `relampago` matches `Relámpago`. */
export function normalizeSearchText(text: string): string {
  // Most names are ASCII, and `normalize` calls into the platform on Hermes.
  const unaccentedText = NON_ASCII_PATTERN.test(text)
    ? text.normalize('NFD').replace(/\p{M}/gu, '')
    : text;
  return unaccentedText.toLowerCase().trim();
}

/** Normalizes `text` and pads its runs of digits, so that plain string comparison puts `9` before `10a`. */
export function getNaturalSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, digits =>
    digits.padStart(PADDED_DIGIT_COUNT, '0'),
  );
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(
  parts: readonly (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** A stable non-negative integer, for choosing colours and shapes. */
export function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) =>
      ((hash + (character.codePointAt(0) ?? 0)) * 48_271) % 2_147_483_647,
    1,
  );
}
