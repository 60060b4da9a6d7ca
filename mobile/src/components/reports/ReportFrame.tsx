import type { ReactNode } from 'react';
import { ExportButton } from '@/components/exports/ExportButton';
import { AppText, Banner, Button, EmptyState, Skeleton } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useReport } from '@/hooks/reports/useReport';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { commonStrings } from '@/i18n/common';
import { describeErrorCode } from '@/i18n/errors';
import { exportStrings } from '@/i18n/exports';
import { reportStrings } from '@/i18n/reports';
import { formatReportPeriod } from '@/lib/reports/reportText';
import { formatTimeAgo } from '@/lib/time';
import { openSheet } from '@/stores/sheetStore';
import type { ReportName, Reports } from '@/types/reports';
import { ReportFilterSheet } from './ReportFilterSheet';

interface FailureProps {
  errorCode: string | undefined;
  onRetry: () => void;
}

function ReportError({ errorCode = '', onRetry }: FailureProps) {
  const content =
    errorCode === 'offline'
      ? ({
          icon: 'offline',
          tone: 'neutral',
          title: reportStrings.offlineTitle,
          message: reportStrings.offlineMessage,
        } as const)
      : ({
          icon: 'error',
          tone: 'danger',
          title: reportStrings.errorTitle,
          message: describeErrorCode(errorCode),
        } as const);
  return (
    <EmptyState {...content}>
      <Button label={commonStrings.retry} icon="retry" onPress={onRetry} />
    </EmptyState>
  );
}

function StaleReportBanner({ generatedAt, errorCode, onRetry }: FailureProps & { generatedAt: string }) {
  const message = reportStrings.formatAge(formatTimeAgo(generatedAt, useNow()));
  if (errorCode === undefined) return <Banner icon="sync" message={message} detail={reportStrings.updating} />;
  if (errorCode === 'offline')
    return <Banner tone="warning" icon="clock" message={message} detail={reportStrings.offlineDetail} />;
  return <Banner tone="warning" message={message} detail={reportStrings.errorDetail} onPress={onRetry} />;
}

interface ReportFrameProps<Name extends ReportName> {
  name: Name;
  isEmpty: (report: Reports[Name]) => boolean;
  children: (report: Reports[Name]) => ReactNode;
}

/** Loads a report, and supplies its loading, error, offline and empty states and its export button. */
export function ReportFrame<Name extends ReportName>({ name, isEmpty, children }: ReportFrameProps<Name>) {
  const { filter } = useReportFilter();
  const { report, errorCode, isUpdating, reload } = useReport(name);

  if (!report) return errorCode ? <ReportError errorCode={errorCode} onRetry={reload} /> : <Skeleton />;
  return (
    <>
      {(errorCode !== undefined || isUpdating) && (
        <StaleReportBanner generatedAt={report.generatedAt} errorCode={errorCode} onRetry={reload} />
      )}
      {isEmpty(report) ? (
        <EmptyState icon="reports" {...reportStrings.empty[name]}>
          <Button
            label={reportStrings.changeFilter}
            variant="secondary"
            icon="calendar"
            onPress={() => openSheet(<ReportFilterSheet />)}
          />
        </EmptyState>
      ) : (
        <>
          {children(report)}
          <ExportButton label={exportStrings.exportReport} name={name} filter={filter} />
          <AppText variant="caption" tone="secondary" isCentred>
            {reportStrings.formatCoverage(formatReportPeriod(report))}
          </AppText>
        </>
      )}
    </>
  );
}
