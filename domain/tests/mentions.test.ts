import { expect, it } from 'vitest';
import { anonymiseMentions } from '../src';

const MEMBERS = [
  { uid: 'sam', displayName: 'Sam' },
  { uid: 'lee', displayName: 'Sam Lee' },
];

it.each([
  ['@Sam, mats please @Sam', ['sam'], '@Former team member, mats please @Former team member'],
  ['@Sam Lee and @Sam', ['sam', 'lee'], '@Sam Lee and @Former team member'],
  ['@Samantha and @Sam', ['sam'], '@Samantha and @Former team member'],
  ['@Sam Lee', ['lee'], '@Sam Lee'],
])('anonymises only the mentions of Sam in "%s"', (text, mentionedUids, expectedText) => {
  expect(anonymiseMentions({ details: { text, mentionedUids } }, 'sam', MEMBERS).details.text).toBe(expectedText);
});
