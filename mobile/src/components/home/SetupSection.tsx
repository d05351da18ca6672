import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, TimelineEntry } from '@/components/ui';
import { useRole } from '@/hooks/data';
import { useImportLink } from '@/hooks/import/useImportLink';
import type { SetupStep } from '@/lib/home/dashboard';
import { canEditUnits } from '@/lib/permissions';
import type { StatusCounts } from '@/lib/statusCounts';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CountTiles } from './CountTiles';
import { PromptCard } from './PromptCard';

const STEPS = ['unit', 'items', 'team'] as const;

/** Home of a company without equipment. Only an admin can take every step, so only an admin sees them. */
export function SetupSection({ step, counts }: { step: SetupStep; counts: StatusCounts }) {
  const { t } = useTranslation('home');
  const navigation = useRootNavigation();
  const isAdmin = canEditUnits(useRole());
  const importLink = useImportLink('items');
  const stepIndex = STEPS.indexOf(step);
  const progress = t('setup.progress', { step: stepIndex + 1, total: STEPS.length });
  return (
    <>
      {step === 'unit' && !isAdmin ? (
        <PromptCard title={t('setup.waiting.title')} message={t('setup.waiting.message')} />
      ) : (
        <PromptCard
          label={isAdmin ? progress : undefined}
          title={t(`setup.${step}.title`)}
          message={t(`setup.${step}.message`)}
        >
          <Button
            label={t(`setup.${step}.action`)}
            icon="arrow-forward"
            onPress={() => navigation.navigate(step === 'unit' ? 'UnitForm' : 'ItemForm', {})}
          />
          <Button variant="secondary" icon="document-attach-outline" {...importLink} />
        </PromptCard>
      )}
      <CountTiles counts={counts} showsOverdue />
      {isAdmin && <StepList currentIndex={stepIndex} />}
    </>
  );
}

function getStepTone(index: number, currentIndex: number) {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'success' : 'neutral';
}

function StepList({ currentIndex }: { currentIndex: number }) {
  const { t } = useTranslation('home');
  return (
    <Card>
      <View>
        {STEPS.map((step, index) => (
          <TimelineEntry
            key={step}
            title={t(`setup.${step}.title`)}
            subtitle={t(`setup.${step}.summary`)}
            marker={index < currentIndex ? 'checkmark' : index + 1}
            tone={getStepTone(index, currentIndex)}
            isLast={index === STEPS.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
