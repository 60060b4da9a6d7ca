import { AppText } from '@/components/ui';
import { joinDetails } from '@/lib/text';

/** One caption of the `details` that are present. Renders nothing when none is. */
export function DetailsCaption({ details }: { details: Parameters<typeof joinDetails> }) {
  const text = joinDetails(...details);
  if (text === '') return null;
  return (
    <AppText variant="caption" tone="secondary">
      {text}
    </AppText>
  );
}
