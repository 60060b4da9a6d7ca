import type { Member } from '../model';

export interface TextSegment {
  text: string;
  isMention: boolean;
}

export interface MemberRename {
  previousName: string;
  name: string;
}

const NAME_CONTINUATION = /^[\wÀ-ɏ]/;

/** Splits `text` at each "@Name" of `members`. The longest name wins, so "@Sam Lee" does not mention Sam. */
export function splitMentions(text: string, members: readonly Pick<Member, 'displayName'>[]): TextSegment[] {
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

/** `renames` covers every member that `text` mentions, so that an unchanged name is not taken for a shorter one. */
export function renameMentions(text: string, renames: readonly MemberRename[]): string {
  const names = renames.flatMap(({ previousName, name }) => [{ displayName: previousName }, { displayName: name }]);
  const changes = renames.filter(({ previousName, name }) => previousName !== name);
  return splitMentions(text, names)
    .map((segment) => {
      const change = changes.find(({ previousName }) => segment.isMention && segment.text === `@${previousName}`);
      return change ? `@${change.name}` : segment.text;
    })
    .join('');
}
