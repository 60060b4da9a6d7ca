import { expect, it } from 'vitest';
import { renameMentions } from '../src';

const SAM_TO_JO = { previousName: 'Sam', name: 'Jo' };

it.each([
  ['@Sam, mats please @Sam', [SAM_TO_JO], '@Jo, mats please @Jo'],
  ['@Sam Lee and @Sam', [SAM_TO_JO, { previousName: 'Sam Lee', name: 'Sam Lee' }], '@Sam Lee and @Jo'],
  ['@Samantha and @Sam', [SAM_TO_JO], '@Samantha and @Jo'],
  ['@Sam and @Jo', [SAM_TO_JO, { previousName: 'Jo', name: 'Sam' }], '@Jo and @Sam'],
  ['@Sam Lee and @Sam', [{ previousName: 'Sam', name: 'Sam Lee' }], '@Sam Lee and @Sam Lee'],
])('renames only the changed mentions in "%s"', (text, renames, expectedText) => {
  expect(renameMentions(text, renames)).toBe(expectedText);
});
