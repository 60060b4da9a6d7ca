import type { PeriodPreset, ReportPeriod } from '@prepline/domain';
import { create } from 'zustand';

/** Each member's chosen report period, by uid. */
export const useReportPeriodStore = create<Record<string, PeriodPreset | ReportPeriod>>(() => ({}));
