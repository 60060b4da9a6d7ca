import {
  getJobCostPence,
  isJobOpen,
  sumCommittedPence,
  type Job,
  type Settings,
  type Vehicle,
  type Workspace,
} from '@prepline/domain';
import { jobStrings } from '@/i18n/jobs';
import { recordStrings } from '@/i18n/records';
import { listJobTimeEntries } from '@/lib/jobs/jobTimers';
import { formatPence } from '@/lib/money';
import { getMemberName, getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatTime, formatTimestampDate } from '@/lib/time';
import { isJobUnpriced } from '@/lib/vehicles/vehicleJobs';
import { createMarkup, type Markup } from './createMarkup';
import { listCompletedJobs } from './recordContents';

export interface WorkSource {
  vehicle: Vehicle;
  workspace: Workspace;
  settings: Settings;
  hasCosts: boolean;
}

function formatCost(job: Job): string {
  if (isJobUnpriced(job)) return jobStrings.noPrice;
  const amount = formatPence(getJobCostPence(job));
  return job.actualPence === null ? recordStrings.formatEstimate(amount) : amount;
}

function formatTotalCost(jobs: Job[]): string {
  const total = formatPence(sumCommittedPence({ jobs }));
  const unpricedCount = jobs.filter(isJobUnpriced).length;
  return unpricedCount > 0 ? `${total} ${jobStrings.formatUnpriced(unpricedCount)}` : total;
}

/** Everyone who timed the job. A job without a timer, such as a supplier's, names who signed it off. */
function formatWorkerNames({ vehicle, settings }: WorkSource, job: Job): string {
  const uids = [...new Set(listJobTimeEntries(vehicle, job).map((entry) => entry.uid))];
  if (uids.length === 0) return recordStrings.formatSignedOff(getMemberName(settings, job.completedBy));
  return uids.map((uid) => getMemberName(settings, uid)).join(', ');
}

function renderJobRow(source: WorkSource, job: Job): Markup {
  const { timeZone } = source.workspace;
  const completedAt = job.completedAt ?? job.updatedAt;
  return createMarkup`
    <tr>
      <td><b>${joinDetails(job.title, job.testResult && recordStrings.testResults[job.testResult])}</b></td>
      <td>${getProcessName(source.settings, job.processId)}</td>
      <td>${formatWorkerNames(source, job)}</td>
      <td class="date">${formatTimestampDate(completedAt, timeZone)}, ${formatTime(completedAt, timeZone)}</td>
      ${source.hasCosts && createMarkup`<td class="cost">${formatCost(job)}</td>`}
    </tr>`;
}

export function renderCompletedWork(source: WorkSource): Markup {
  const jobs = listCompletedJobs(source.vehicle);
  if (jobs.length === 0) return createMarkup`<p class="secondary">${recordStrings.noWork}</p>`;
  const headings = [recordStrings.job, recordStrings.process, recordStrings.doneBy, recordStrings.completedAt];
  const totalRow = createMarkup`<tr><td colspan="4">${recordStrings.total}</td><td class="cost">${formatTotalCost(jobs)}</td></tr>`;
  return createMarkup`
    <table>
      <thead><tr>
        ${headings.map((heading) => createMarkup`<th>${heading}</th>`)}
        ${source.hasCosts && createMarkup`<th class="cost">${recordStrings.cost}</th>`}
      </tr></thead>
      <tbody>${jobs.map((job) => renderJobRow(source, job))}</tbody>
      ${source.hasCosts && createMarkup`<tfoot>${totalRow}</tfoot>`}
    </table>`;
}

export function renderOutstandingWork({ vehicle, settings }: WorkSource): Markup | null {
  const lines = vehicle.jobs
    .filter(isJobOpen)
    .map(
      (job) =>
        createMarkup`<p><b>${job.title}</b> <span class="secondary">${getProcessName(settings, job.processId)}</span></p>`,
    );
  return lines.length === 0 ? null : createMarkup`<h2>${recordStrings.outstandingWork}</h2>${lines}`;
}
