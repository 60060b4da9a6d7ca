import { compareStrings, type Vehicle } from '@prepline/domain';

const MAX_NOTE_COUNT = 6;

/** The site's latest distinct bay notes, newest first. Notes that differ only in case count as one. */
export function listRecentBayNotes(vehicles: Iterable<Vehicle>, siteId: string): string[] {
  const fixes = Array.from(vehicles)
    .flatMap((vehicle) => vehicle.parkingFixes)
    .filter((fix) => fix.siteId === siteId)
    .sort((first, second) => compareStrings(second.recordedAt, first.recordedAt));
  const notes = new Map<string, string>();
  for (const { bayNote } of fixes) {
    if (notes.size === MAX_NOTE_COUNT) break;
    if (bayNote !== null && !notes.has(bayNote.toLowerCase())) notes.set(bayNote.toLowerCase(), bayNote);
  }
  return [...notes.values()];
}
