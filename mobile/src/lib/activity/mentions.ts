import { canViewVehicle, splitMentions, type CommentInput, type Member, type Vehicle } from '@prepline/domain';

const MAX_SUGGESTION_COUNT = 8;
const UNFINISHED_MENTION = /(^|\s)@([^@\n]*)$/;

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

export function createCommentInput(text: string, members: readonly Member[]): CommentInput {
  const mentions = splitMentions(text, members).flatMap((segment) => (segment.isMention ? [segment.text] : []));
  const mentionedMembers = members.filter((member) => mentions.includes(`@${member.displayName}`));
  return {
    text,
    mentionedUids: mentionedMembers.map(({ uid }) => uid),
    mentionedNames: Object.fromEntries(mentionedMembers.map(({ uid, displayName }) => [uid, displayName])),
  };
}
