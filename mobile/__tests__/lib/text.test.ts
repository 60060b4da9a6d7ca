import { insertEmailBreaks } from '@/lib/text';

it('allows an email address to wrap before its @ and its dots', () => {
  expect(insertEmailBreaks('sam@north.co.uk').split('\u200b')).toEqual(['sam', '@north', '.co', '.uk']);
});
