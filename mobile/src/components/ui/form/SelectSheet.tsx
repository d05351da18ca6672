import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filterByQuery } from '@/lib/textSearch';

import { Divider, RowGroup } from '../Card';
import { joinClassNames } from '../joinClassNames';
import { List } from '../List';
import { Sheet } from '../overlay/Sheet';
import { Pictogram } from '../Pictogram';
import { RadioRow } from '../Row';
import { SearchField } from '../SearchField';
import { EmptyState, NoMatchState } from '../states';

/** A longer list gets a search field and virtualized rows. */
const MAX_PLAIN_OPTION_COUNT = 7;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  pictogram?: string;
  disabled?: boolean;
}

interface SelectSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  /** Followed by `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown when `options` is empty. */
  emptyState?: ReactNode;
}

export function SelectSheet<Value extends string | number | null>(props: SelectSheetProps<Value>) {
  return props.isOpen && <OpenSelectSheet {...props} />;
}

function OpenSelectSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
  emptyState,
}: SelectSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterByQuery(options, query, ({ label, description }) => [label, description]),
    [options, query],
  );

  const renderOption = (option: SelectOption<Value>) => (
    <RadioRow
      key={String(option.value)}
      title={option.label}
      subtitle={option.description}
      leading={option.pictogram !== undefined && <Pictogram name={option.pictogram} size={32} />}
      isChecked={option.value === value}
      disabled={option.disabled}
      onSelect={() => {
        onSelect(option.value);
        onClose();
      }}
    />
  );

  if (options.length <= MAX_PLAIN_OPTION_COUNT) {
    return (
      <Sheet isOpen title={title} onClose={onClose}>
        {options.length > 0 ? (
          <RowGroup>{options.map(renderOption)}</RowGroup>
        ) : (
          (emptyState ?? (
            <EmptyState
              icon="file-tray-outline"
              title={t('noOptions.title')}
              message={t('noOptions.message')}
            />
          ))
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      layout="list"
      header={
        <SearchField placeholder={t('actions.search')} value={query} onChangeText={setQuery} />
      }
    >
      <List
        items={matches}
        isSpaced={false}
        getKey={(option) => String(option.value)}
        emptyState={<NoMatchState />}
        scrollResetKey={query}
        renderItem={(option, index) => (
          <View
            className={joinClassNames(
              'border-x border-border bg-surface px-4',
              index === 0 && 'rounded-t-card border-t',
              index === matches.length - 1 && 'rounded-b-card border-b',
            )}
          >
            {index > 0 && <Divider />}
            {renderOption(option)}
          </View>
        )}
      />
    </Sheet>
  );
}
