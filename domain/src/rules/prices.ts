import {
  severitySchema,
  type Job,
  type PriceEntry,
  type Process,
  type RoutingRule,
  type Settings,
  type Severity,
} from '../model';
import { listAvailableProcesses } from './processes';

export interface EstimateTotal {
  totalPence: number;
  unpricedCount: number;
}

export type RepairEstimate = Pick<Job, 'estimatePence' | 'labourMinutes' | 'isPriceMissing'>;

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export function findPriceEntry(settings: Settings, repairType: string, severity: Severity): PriceEntry | undefined {
  return settings.priceEntries.find((entry) => entry.severity === severity && isSameName(entry.repairType, repairType));
}

/** The cells of the matrix of repair types and severities that have no price. */
export function countMissingPrices(settings: Settings): number {
  return settings.repairTypes.flatMap(({ name }) =>
    severitySchema.options.filter((severity) => !findPriceEntry(settings, name, severity)),
  ).length;
}

export function calculateRepairEstimate(priceEntry: PriceEntry | undefined, panelCount: number): RepairEstimate {
  return {
    estimatePence: (priceEntry?.amountPence ?? 0) * panelCount,
    labourMinutes: (priceEntry?.labourMinutes ?? 0) * panelCount,
    isPriceMissing: priceEntry === undefined,
  };
}

export function findRoutingRule(settings: Settings, repairType: string): RoutingRule | undefined {
  return settings.routingRules.find((rule) => isSameName(rule.repairType, repairType));
}

/** An unmatched repair type goes to the first process, flagged for review. */
export function routeRepair(settings: Settings, repairType: string): { process: Process; needsRoutingReview: boolean } {
  const processes = listAvailableProcesses(settings);
  const rule = findRoutingRule(settings, repairType);
  const routedProcess = processes.find((candidate) => candidate.id === rule?.processId);
  const process = routedProcess ?? processes[0];
  if (!process) throw new Error('settings.processes must contain an unarchived process');
  return { process, needsRoutingReview: routedProcess === undefined };
}

/** Rejected and cancelled jobs cost nothing. */
export function isJobCosted(job: Pick<Job, 'state' | 'cancelledAt'>): boolean {
  return job.cancelledAt === null && job.state !== 'rejected';
}

export function sumEstimates(jobs: readonly Job[]): EstimateTotal {
  const costedJobs = jobs.filter(isJobCosted);
  return {
    totalPence: costedJobs.reduce((total, job) => total + job.estimatePence, 0),
    unpricedCount: costedJobs.filter((job) => job.isPriceMissing).length,
  };
}
