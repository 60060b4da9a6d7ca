import { getInitials, listTeamItems } from '@/lib/settings/team';

const vicky = { displayName: 'Vicky Shaw', email: 'valeter@example.com', active: true };
const ben = { displayName: 'Ben Okafor', email: 'ben@example.com', active: true };
const deactivatedMember = { displayName: 'Amy Dunn', email: 'amy@example.com', active: false };
const deletedMember = { displayName: 'Former team member', email: null, active: false };

it('lists active members by name before deactivated ones', () => {
  expect(listTeamItems([vicky, deactivatedMember, ben], '')).toEqual([
    'Active (2)',
    ben,
    vicky,
    'Deactivated (1)',
    deactivatedMember,
  ]);
});

it('omits deleted accounts', () => {
  expect(listTeamItems([deletedMember], '')).toEqual([]);
});

it.each([' SHAW', 'valeter@'])('matches the search "%s" by name or email', (searchText) => {
  expect(listTeamItems([vicky, ben], searchText)).toEqual(['Active (1)', vicky]);
});

it.each([
  ['Olivia Hart', 'OH'],
  ['tomasz', 'T'],
  ['Anna van der Berg', 'AB'],
  ['𠮷田 Ken', '𠮷K'],
])('abbreviates %s to %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
