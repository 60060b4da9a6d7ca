/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitaliseFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Inserts a zero-width space, so that a long address wraps before its @ instead of inside a word. */
export function insertEmailBreak(email: string): string {
  return email.replace('@', '\u200b@');
}
