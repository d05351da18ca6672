import { useTranslation } from 'react-i18next';

import { Header, SegmentBar } from '@/components/ui';
import { BULK_STEPS, type BulkRegistration } from '@/hooks/bulk/useBulkRegistration';
import { useAndroidBack } from '@/navigation/useAndroidBack';

export function BulkHeader({ registration }: { registration: BulkRegistration }) {
  const { t } = useTranslation('bulk');
  const { step, setStep } = registration;
  const stepIndex = BULK_STEPS.indexOf(step);
  const previousStep = BULK_STEPS[stepIndex - 1];
  const goToPreviousStep = previousStep && (() => setStep(previousStep));
  useAndroidBack(goToPreviousStep);
  const progress = t('progress', { step: stepIndex + 1, stepCount: BULK_STEPS.length });
  return (
    <>
      <Header
        leading={previousStep ? 'back' : 'close'}
        onLeadingPress={goToPreviousStep}
        label={progress}
        title={t(`${step}.title`)}
        helpTopic="bulk"
      />
      <SegmentBar
        accessibilityLabel={progress}
        segments={BULK_STEPS.map((_, index) => (index <= stepIndex ? { color: 'primary' } : {}))}
      />
    </>
  );
}
