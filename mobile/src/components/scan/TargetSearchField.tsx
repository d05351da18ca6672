import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui';

interface TargetSearchFieldProps {
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

export function TargetSearchField(props: TargetSearchFieldProps) {
  const { t } = useTranslation('scan');
  return <SearchField placeholder={t('search.placeholder')} {...props} />;
}
