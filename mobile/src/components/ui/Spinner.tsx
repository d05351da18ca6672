import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useForegroundColor } from './surface';

export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={useForegroundColor('primary')} />;
}
