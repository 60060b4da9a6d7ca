import { Banner } from '@/components/ui';
import { useTrialNextStep } from '@/hooks/account/useTrial';
import { useIsReadOnly } from '@/hooks/useNow';
import { shellStrings } from '@/i18n/shell';

export function ReadOnlyBanner() {
  const nextStep = useTrialNextStep();
  return useIsReadOnly() ? (
    <Banner isPinned tone="warning" icon="lock" message={shellStrings.readOnly} {...nextStep} />
  ) : null;
}
