import { canViewVehicle, type Member, type Vehicle } from '@prepline/domain';

export interface TextSegment {
  text: string;
  isMention: boolean;
}

const MAX_SUGGESTION_COUNT = 8;
const UNFINISHED_MENTION = /(^|\s)@([^@\n]*)$/;
const NAME_CONTINUATION = /^[\wÀ-ɏ]/;

export function listMentionableMembers(members: readonly Member[], vehicle: Vehicle, ownUid: string): Member[] {
  return members
    .filter((member) => member.active && member.uid !== ownUid && canViewVehicle(member, vehicle))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

/** What follows a trailing "@", or undefined when the text does not end in a mention. */
export function findMentionQuery(text: string): string | undefined {
  return UNFINISHED_MENTION.exec(text)?.[2];
}

/** The members with a name, first or later, that starts with `query`. */
export function suggestMembers(members: readonly Member[], query: string): Member[] {
  const searchText = ` ${query.toLowerCase()}`;
  return members
    .filter((member) => ` ${member.displayName.toLowerCase()}`.includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function startMention(text: string): string {
  return findMentionQuery(text) === '' ? text : `${text.trimEnd()} @`.trimStart();
}

export function completeMention(text: string, member: Member): string {
  return `${text.slice(0, text.lastIndexOf('@'))}@${member.displayName} `;
}

/** Splits `text` at each "@Name" of `members`. The longest name wins, so "@Sam Lee" does not mention Sam. */
export function splitMentions(text: string, members: readonly Member[]): TextSegment[] {
  const mentions = members
    .map((member) => `@${member.displayName}`)
    .sort((first, second) => second.length - first.length);
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const mention = mentions.find(
      (candidate) =>
        text.startsWith(candidate, index) && !NAME_CONTINUATION.test(text.charAt(index + candidate.length)),
    );
    if (mention === undefined || index < startIndex) continue;
    segments.push({ text: text.slice(startIndex, index), isMention: false }, { text: mention, isMention: true });
    startIndex = index + mention.length;
  }
  return [...segments, { text: text.slice(startIndex), isMention: false }].filter((segment) => segment.text !== '');
}

export function listMentionedUids(text: string, members: readonly Member[]): string[] {
  const mentions = splitMentions(text, members).flatMap((segment) => (segment.isMention ? [segment.text] : []));
  return members.filter((member) => mentions.includes(`@${member.displayName}`)).map((member) => member.uid);
}
