import { Banner } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { shellStrings } from '@/i18n/shell';

export function ReadOnlyBanner() {
  return useIsReadOnly() ? <Banner tone="warning" icon="lock" message={shellStrings.readOnly} /> : null;
}
