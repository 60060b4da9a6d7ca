import { AppText } from '@/components/ui';
import { boardStrings } from '@/i18n/jobs';

export function OverflowCount({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <AppText variant="captionStrong" tone="secondary">
      {boardStrings.formatMore(count)}
    </AppText>
  );
}
