export function TimesheetExportButton(_props: { startDate: string; endDate: string }) {
  return null;
}
