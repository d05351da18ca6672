import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { Button, Notice } from '@/components/ui';
import { getTargetLabel, type Target } from '@/lib/targets';
import { useSwitchCompany } from '@/navigation/companySwitch';
import { getTargetRoute } from '@/navigation/targetRoute';

import { RESULT_PULSE_SIZE, ScanMessage } from './ScanMessage';

interface OtherCompanyResultProps {
  company: Company;
  target: Target;
  scanKind: 'tag' | 'code';
  /** Offered for a code only, since different products can share a serial. */
  onDecline: () => void;
  onScanAgain: () => void;
}

/** Offers the switch to the user's other company, in which the scanned record is registered. */
export function OtherCompanyResult(props: OtherCompanyResultProps) {
  const { company, target, scanKind, onDecline, onScanAgain } = props;
  const { t } = useTranslation('scan');
  const switchCompany = useSwitchCompany();
  const { runAction, isRunning, errorMessage } = useAction();

  function openInCompany() {
    const route = getTargetRoute(target.targetType, target.record.id);
    return switchCompany(company.id, (navigation) =>
      navigation.dispatch(CommonActions.navigate(...route)),
    );
  }

  return (
    <ScanMessage
      isActive={false}
      icon="business-outline"
      tone="neutral"
      size={RESULT_PULSE_SIZE}
      title={t(`otherCompany.${scanKind}.title`, { company: company.name })}
      message={t(`otherCompany.${scanKind}.message`, { label: getTargetLabel(target) })}
    >
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t('otherCompany.switch')}
        icon="swap-horizontal"
        isLoading={isRunning}
        onPress={() => runAction(openInCompany)}
      />
      {scanKind === 'code' && (
        <Button variant="secondary" label={t('otherCompany.code.decline')} onPress={onDecline} />
      )}
      <Button variant="plain" label={t('scanAgain')} onPress={onScanAgain} />
    </ScanMessage>
  );
}
