import { beforeAll, describe, expect, it } from 'vitest';
import { formatCsv } from '../../src/services/exports/formatCsv';
import { seedOctober } from './seedOctober';
import { setUpReportServer } from './setUpReportServer';

const { createReportDealership } = setUpReportServer();

let dealership;
beforeAll(async () => {
  dealership = await seedOctober(await createReportDealership());
});

describe('formatCsv', () => {
  const formatCell = (text) => formatCsv([text], { Name: (row) => row });

  it('starts with a byte-order mark and ends lines with CRLF', () => {
    expect(formatCell('Škoda')).toBe('\uFEFFName\r\nŠkoda\r\n');
  });

  it.each(['=1+1', '+44 113', '-2', '@SUM(A1)'])('keeps %s as text', (text) => {
    expect(formatCell(text)).toBe(`\uFEFFName\r\n'${text}\r\n`);
  });

  it.each([
    ['Hart, Olivia', '"Hart, Olivia"'],
    ['18" alloy', '"18"" alloy"'],
    ['first\n=second', '"first\n=second"'],
  ])('quotes %j', (text, expectedCell) => {
    expect(formatCell(text)).toBe(`\uFEFFName\r\n${expectedCell}\r\n`);
  });
});

it('exports decimal hours per person and day', async () => {
  const { email } = dealership.valeter;

  expect(await dealership.getCsvLines('timesheets')).toEqual([
    'Person,Email,Date,Clocked hours,Hours on jobs,Flagged entries left out',
    `Vicky Shaw,${email},2027-10-06,8.00,2.00,0`,
    `Vicky Shaw,${email},2027-10-12,4.25,1.00,0`,
  ]);
});

it('exports vehicles with the costs of their open and completed jobs', async () => {
  expect(await dealership.getCsvLines('vehicles')).toEqual([
    'Registration,Stock number,VIN,Make,Model,Year,Site,Status,Sold,Checked in,Ready,Days to completion,Jobs,Unpriced jobs,Estimate (£),Cost (£),Budget (£)',
    'AA11AAA,,,Ford,,,Leeds,Archived,No,2027-10-04,2027-10-06,2.00,1,0,60.00,75.00,',
    'BB22BBB,,,,,,York,Ready,No,2027-10-05,2027-10-12,7.00,2,0,105.00,105.00,',
    'CC33CCC,,,,,,Leeds,In prep,No,2027-10-18,,,2,1,60.00,60.00,',
    'DD44DDD,,,,,,Leeds,Ready,No,2027-10-20,2027-10-20,,0,0,0.00,0.00,',
  ]);
});

it('exports the speed report', async () => {
  expect(await dealership.getCsvLines('speed', { startDate: '2027-10-04', endDate: '2027-10-24' })).toEqual([
    'Group,Name,Vehicles,Jobs,Average days,Of which on hold,Vehicles within target',
    'Total,,2,,4.50,1.50,1',
    'Week from,2027-10-04,1,,2.00,0.00,1',
    'Week from,2027-10-11,1,,7.00,3.00,0',
    'Week from,2027-10-18,0,,,,0',
    'Site,Leeds,1,,2.00,0.00,1',
    'Site,York,1,,7.00,3.00,0',
    'Process,Smart repair,1,,5.00,,',
    'Process,Valet,2,,4.50,,',
    'On hold,Parts,1,,3.00,,',
    'Waiting for approval,,,1,0.25,,',
  ]);
});

it('exports the people report', async () => {
  expect(await dealership.getCsvLines('people')).toEqual([
    'Person,Clocked hours,Hours on jobs,Flagged entries left out',
    'Vicky Shaw,12.25,3.00,0',
  ]);
});

it('exports the jobs report', async () => {
  expect(await dealership.getCsvLines('jobs')).toEqual([
    'Job type,Process,Jobs completed,Jobs timed,Total hours,Average minutes taken,Average minutes allowed,Flagged entries left out',
    'Full valet,Valet,2,2,3.00,90.00,90.00,0',
    'Remove stickers,Valet,1,0,0.00,,,0',
    'scratch,Smart repair,1,0,0.00,,,0',
  ]);
});

it('exports the costs report', async () => {
  expect(await dealership.getCsvLines('costs')).toEqual([
    'Group,Name,Vehicles,Jobs completed,Spend (£),Unpriced jobs,Jobs with estimate and actual,Their estimate (£),Their actual cost (£)',
    'Total,,3,4,180.00,1,1,60.00,75.00',
    'Site,York,1,2,105.00,0,0,0.00,0.00',
    'Site,Leeds,2,2,75.00,1,1,60.00,75.00',
    'Process,Valet,,3,135.00,1,1,60.00,75.00',
    'Process,Smart repair,,1,45.00,0,0,0.00,0.00',
    'Vehicle,BB22BBB,,2,105.00,0,0,0.00,0.00',
    'Vehicle,AA11AAA,,1,75.00,0,1,60.00,75.00',
    'Vehicle,CC33CCC,,1,0.00,1,0,0.00,0.00',
  ]);
});
