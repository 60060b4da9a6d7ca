import { router } from 'expo-router';
import { Banner } from '@/components/ui';
import { reportStrings } from '@/i18n/reports';

export function FlaggedEntriesBanner({ entryCount }: { entryCount: number }) {
  if (entryCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="flag"
      message={reportStrings.formatFlaggedCount(entryCount)}
      detail={reportStrings.flaggedDetail}
      onPress={() => router.navigate('/timesheets')}
    />
  );
}
