import { Banner } from '@/components/ui';
import { useTrial, useTrialNextStep } from '@/hooks/account/useTrial';
import { shellStrings } from '@/i18n/shell';

export function TrialBanner() {
  const { phase, dayCount } = useTrial();
  const nextStep = useTrialNextStep();
  const message = shellStrings.formatTrialDays(dayCount);
  if (phase === 'running') return <Banner tone="action" icon="trial" message={message} />;
  return phase === 'ending' ? <Banner tone="warning" message={message} {...nextStep} /> : null;
}
