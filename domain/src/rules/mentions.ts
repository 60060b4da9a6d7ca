import { DELETED_MEMBER_NAME, type ActivityEvent, type Member } from '../model';

export interface TextSegment {
  text: string;
  isMention: boolean;
}

const NAME_CONTINUATION = /^[\wÀ-ɏ]/;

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

/** Replaces the mentions of `uid` by the name that they have in `members`. */
export function anonymiseMentions(comment: ActivityEvent, uid: string, members: readonly Member[]): ActivityEvent {
  const { text, mentionedUids = [] } = comment.details;
  const mentionedMembers = members.filter((member) => mentionedUids.includes(member.uid));
  const member = mentionedMembers.find((candidate) => candidate.uid === uid);
  if (!text || !member) return comment;

  const texts = splitMentions(text, mentionedMembers).map((segment) =>
    segment.isMention && segment.text === `@${member.displayName}` ? `@${DELETED_MEMBER_NAME}` : segment.text,
  );
  return { ...comment, details: { ...comment.details, text: texts.join('') } };
}
