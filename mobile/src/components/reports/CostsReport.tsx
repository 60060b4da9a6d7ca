import { AppText, Banner, ListGroup, Row, StatTile } from '@/components/ui';
import { reportStrings } from '@/i18n/reports';
import { formatPence } from '@/lib/money';
import { describeCosts, describeSpendVariance } from '@/lib/reports/reportText';
import { joinDetails } from '@/lib/text';
import type { Reports } from '@/types/reports';
import { BarListCard } from './BarListCard';
import type { Bar } from './BarRow';
import { HeadlineCard } from './HeadlineCard';
import { ReportFrame } from './ReportFrame';
import { VehicleSpendRow } from './VehicleSpendRow';

type Report = Reports['costs'];

const strings = reportStrings.costs;

function createMoneyBar(id: string, label: string, pence: number): Bar {
  return { id, label, value: pence, valueLabel: formatPence(pence) };
}

function createProcessSpendBar(process: Report['processes'][number]): Bar {
  const bar = createMoneyBar(process.processId, process.name, process.spendPence);
  return { ...bar, colour: process.colour, detail: describeCosts(process) };
}

function createSiteSpendBar(site: Report['sites'][number]): Bar {
  const bar = createMoneyBar(site.siteId, site.name, site.spendPence / site.vehicleCount);
  return { ...bar, detail: joinDetails(reportStrings.formatCarCount(site.vehicleCount), describeCosts(site)) };
}

function EstimateComparison({ total }: Pick<Report, 'total'>) {
  if (total.comparedJobCount === 0) return <Banner message={strings.comparisonTitle} detail={strings.noComparison} />;
  return (
    <BarListCard
      title={strings.comparisonTitle}
      description={strings.formatComparisonDescription(total.comparedJobCount)}
      bars={[
        { ...createMoneyBar('estimate', strings.estimate, total.comparedEstimatePence), partValue: 0 },
        {
          ...createMoneyBar('actual', strings.actual, total.comparedActualPence),
          detail: describeSpendVariance(total),
        },
      ]}
    />
  );
}

export function CostsReport() {
  return (
    <ReportFrame name="costs" isEmpty={({ total }) => total.jobCount === 0}>
      {({ total, processes, sites, vehicles }) => (
        <>
          <HeadlineCard
            title={strings.headline}
            value={formatPence(total.spendPence / total.vehicleCount)}
            description={strings.description}
          />
          <Row align="stretch" isWrapping>
            <StatTile label={strings.totalSpend} value={formatPence(total.spendPence)} />
            <StatTile
              label={strings.formatCarLabel(total.vehicleCount)}
              value={total.vehicleCount.toLocaleString('en-GB')}
            />
          </Row>
          {total.unpricedCount > 0 && (
            <Banner
              tone="warning"
              message={strings.formatUnpricedTotal(total.unpricedCount)}
              detail={strings.unpricedDetail}
            />
          )}
          <EstimateComparison total={total} />
          <BarListCard
            title={strings.processesTitle}
            description={strings.processesDescription}
            bars={processes.map(createProcessSpendBar)}
          />
          {sites.length > 1 && (
            <BarListCard
              title={reportStrings.sitesTitle}
              description={strings.sitesDescription}
              bars={sites.map(createSiteSpendBar)}
            />
          )}
          <ListGroup title={strings.vehiclesTitle}>
            {vehicles.map((vehicle) => (
              <VehicleSpendRow key={vehicle.vehicleId} vehicle={vehicle} />
            ))}
          </ListGroup>
          {total.vehicleCount > vehicles.length && (
            <AppText variant="caption" tone="secondary">
              {strings.formatTruncation(total.vehicleCount)}
            </AppText>
          )}
        </>
      )}
    </ReportFrame>
  );
}
