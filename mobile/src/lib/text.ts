/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitaliseFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Inserts zero-width spaces, so that a long address wraps before its @ or a dot instead of inside a word. */
export function insertEmailBreaks(email: string): string {
  return email.replace(/[@.]/g, '\u200b$&');
}
