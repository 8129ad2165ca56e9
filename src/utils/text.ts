const NON_ASCII_PATTERN = /[^ -~]/;

/** Removes case and accents, so that `relampago` matches `Relámpago`. */
export function normalizeSearchText(text: string): string {
  // Most names are ASCII, and `normalize` calls into the platform on Hermes.
  const unaccentedText = NON_ASCII_PATTERN.test(text)
    ? text.normalize('NFD').replace(/\p{M}/gu, '')
    : text;
  return unaccentedText.toLowerCase().trim();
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
