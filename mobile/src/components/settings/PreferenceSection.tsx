import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UpdateProfileRequest } from '@/api/types';
import { ReminderPermissionNotice } from '@/components/deadlines/ReminderPermissionNotice';
import { useAction } from '@/components/feedback/useAction';
import { Notice, Row, RowGroup, SectionLabel, SelectSheet, SwitchRow } from '@/components/ui';
import { useSessionActions, useSignedInSession } from '@/hooks/data';

import { ReminderSheet } from './ReminderSheet';

const LANGUAGES = [null, 'en', 'it'] as const;

export function PreferenceSection() {
  const { t } = useTranslation('settings');
  const { user, memberships } = useSignedInSession();
  const { updateProfile } = useSessionActions();
  const { runAction, isRunning, errorMessage } = useAction();
  const [openSheet, setOpenSheet] = useState<'reminders' | 'language' | null>(null);
  const receivesDigest = memberships.some(({ membership }) => membership.role !== 'inspector');
  const closeSheet = () => setOpenSheet(null);
  const saveChanges = (changes: UpdateProfileRequest) => runAction(() => updateProfile(changes));
  return (
    <>
      <SectionLabel label={t('preferences')} />
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <RowGroup>
        <Row
          icon="notifications-outline"
          title={t('reminders.title')}
          value={t('reminders.value', { count: user.reminderDays })}
          onPress={() => setOpenSheet('reminders')}
        />
        {receivesDigest && (
          <SwitchRow
            icon="mail-outline"
            title={t('digest.title')}
            subtitle={t('digest.subtitle')}
            isChecked={user.weeklyDigest}
            disabled={isRunning}
            onChange={(weeklyDigest) => saveChanges({ weeklyDigest })}
          />
        )}
        <Row
          icon="language-outline"
          title={t('language.title')}
          value={t(`language.${user.language ?? 'phone'}`)}
          disabled={isRunning}
          onPress={() => setOpenSheet('language')}
        />
      </RowGroup>
      <ReminderPermissionNotice />
      {openSheet === 'reminders' && <ReminderSheet onClose={closeSheet} />}
      <SelectSheet
        isOpen={openSheet === 'language'}
        title={t('language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`language.${value ?? 'phone'}`) }))}
        value={user.language}
        onSelect={(language) => saveChanges({ language })}
        onClose={closeSheet}
      />
    </>
  );
}
