import type { Vehicle } from '@prepline/domain';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Column, EmptyState } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useWorkspaceState';
import { lotMapStrings } from '@/i18n/parking';
import { listLots } from '@/lib/parking/lotPins';
import { joinDetails } from '@/lib/text';
import { SiteMap } from './SiteMap';

/** Fills its parent. Sites are miles apart, so it shows one at a time. */
export function LotMap({ vehicles }: { vehicles: readonly Vehicle[] }) {
  const { SatelliteMap } = useAdapters();
  const { sites } = useSettings();
  const [selectedSiteId, setSelectedSiteId] = useState<string>();
  const lots = useMemo(() => listLots(sites, vehicles), [sites, vehicles]);
  const lot = lots.find(({ site }) => site.id === selectedSiteId) ?? lots[0];

  if (!SatelliteMap)
    return (
      <EmptyState
        icon="map"
        tone="neutral"
        title={lotMapStrings.unavailableTitle}
        message={lotMapStrings.unavailableMessage}
      />
    );
  if (!lot) return <EmptyState icon="parking" title={lotMapStrings.emptyTitle} message={lotMapStrings.emptyMessage} />;

  return (
    <Column gap="sm" isFlexible>
      {lots.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.sites}
          contentContainerStyle={styles.siteChips}
        >
          {lots.map(({ site, pins }) => (
            <Chip
              key={site.id}
              icon="site"
              label={joinDetails(site.name, String(pins.length))}
              isSelected={site === lot.site}
              onPress={() => setSelectedSiteId(site.id)}
            />
          ))}
        </ScrollView>
      )}
      <SiteMap SatelliteMap={SatelliteMap} pins={lot.pins} unmappedCount={lot.unmappedCount} />
    </Column>
  );
}

const styles = StyleSheet.create({ sites: { flexGrow: 0, flexShrink: 0 }, siteChips: { gap: SPACING.sm } });
