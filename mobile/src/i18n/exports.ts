export const exportStrings = {
  title: 'Export',
  exportReport: 'Export spreadsheet',
  exportTimesheets: 'Export for payroll',
  preparing: 'Preparing the file',
  formatFailure: (reason: string) => `Not exported. ${reason}`,
  spreadsheets: 'Spreadsheets',
  spreadsheetsNote: 'CSV files that open in Excel, Numbers and Google Sheets.',
  files: {
    timesheets: { title: 'Timesheets', subtitle: 'Hours per person and day, for payroll' },
    vehicles: { title: 'Vehicles with costs', subtitle: 'Every car in preparation during the period' },
    speed: { title: 'Speed report', subtitle: 'Days to completion and where cars wait' },
    people: { title: 'People report', subtitle: 'Total hours clocked and on jobs' },
    jobs: { title: 'Jobs report', subtitle: 'Time taken against time allowed' },
    costs: { title: 'Costs report', subtitle: 'Spend per site, process and car' },
  },
  workspace: 'Your data',
  workspaceFile: { title: 'All records', subtitle: 'Every car, job, timesheet and setting, from day one' },
  workspaceNote:
    'One JSON file with the full history of every site. It lists photos and recordings but does not contain them, and it holds no passwords. You can still export after your trial ends.',
};
