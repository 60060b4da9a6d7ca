import { splitMentions } from '@prepline/domain';
import { createCommentInput, findMentionQuery, suggestMembers } from '@/lib/activity/mentions';

const MEMBERS = [
  { uid: 'sam', displayName: 'Sam' },
  { uid: 'sam-lee', displayName: 'Sam Lee' },
  { uid: 'jo', displayName: 'Jo (MOT)' },
];

it.each([
  ['@Sam Lee has the keys', ['sam-lee']],
  ['Ask @Sam, then @Jo (MOT)', ['sam', 'jo']],
  ['@Samantha has the keys', []],
  ['Sam has the keys', []],
])('finds the mentions in "%s"', (text, expected) => {
  expect(createCommentInput(text, MEMBERS).mentionedUids).toEqual(expected);
});

it('records the name by which each member is mentioned', () => {
  expect(createCommentInput('@Sam Lee has the keys', MEMBERS).mentionedNames).toEqual({ 'sam-lee': 'Sam Lee' });
});

it.each([
  ['Ask @', ''],
  ['Ask @Sam L', 'Sam L'],
  ['parts@example.com', undefined],
])('finds the unfinished mention in "%s"', (text, expected) => {
  expect(findMentionQuery(text)).toBe(expected);
});

it('suggests a member by surname', () => {
  expect(suggestMembers(MEMBERS, 'le').map((member) => member.uid)).toEqual(['sam-lee']);
});

it('keeps the text around a mention', () => {
  expect(splitMentions('Ask @Sam @ 4', MEMBERS)).toEqual([
    { text: 'Ask ', isMention: false },
    { text: '@Sam', isMention: true },
    { text: ' @ 4', isMention: false },
  ]);
});
