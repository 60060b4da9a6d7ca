import { Chip, Row } from '@/components/ui';
import { useSiteFilter } from '@/hooks/useSiteFilter';

/** Shows and changes the tabs' site filter on a screen above them. A single-site dealership has none. */
export function SiteFilterChip() {
  const { label, openPicker } = useSiteFilter();
  if (!openPicker) return null;
  return (
    <Row>
      <Chip kind="menu" icon="site" label={label} onPress={openPicker} />
    </Row>
  );
}
