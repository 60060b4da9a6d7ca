import { formatCount } from './common';

export const settingsHomeStrings = {
  dealershipGroup: 'Dealership',
  workflowGroup: 'Workflow and prices',
  recordsGroup: 'Records',
  deviceGroup: 'This phone',
  formatMemberCount: (count: number) => formatCount(count, 'person', 'people'),
  formatSiteCount: (count: number) => formatCount(count, 'site'),
  dealershipSummary: 'Name, time zone and targets',
  processes: { title: 'Processes', subtitle: 'Order, approval and standard jobs' },
  prepPlans: { title: 'Prep plans', subtitle: 'Sets of processes for check-in' },
  repairTypes: { title: 'Repair types', subtitle: 'Which process does each repair' },
  prices: { title: 'Prices', subtitle: 'Estimates by repair and severity' },
  timesheets: { title: 'Timesheets', subtitle: 'Hours and corrections' },
  archive: { title: 'Archive', subtitle: 'Find and restore past vehicles' },
  stockImport: { title: 'Import stock', subtitle: 'Add vehicles from a spreadsheet' },
  dataExport: { title: 'Export data', subtitle: 'Save your records as files' },
};

export const setupStrings = {
  title: 'Finish setting up',
  dismiss: 'Hide set-up checklist',
  progressLabel: 'Set-up progress',
  formatProgress: (doneCount: number, stepCount: number) => `${doneCount} of ${stepCount} done`,
  steps: {
    vehicle: { title: 'Add your first vehicle', subtitle: 'The registration is all you need' },
    team: { title: 'Invite your team', subtitle: 'Done when the first person joins' },
    prices: { title: 'Set your prices', subtitle: 'Replace the examples with your own' },
    sitePosition: { title: 'Put your site on the map', subtitle: 'Best done standing on the forecourt' },
  },
};
