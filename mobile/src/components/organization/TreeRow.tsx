import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Unit } from '@/api/types';
import { Divider, Icon, IconButton, joinClassNames, Touchable } from '@/components/ui';
import type { OrganizationRow } from '@/lib/organization/treeRows';
import type { StatusCounts } from '@/lib/statusCounts';

import { UNIT_ICONS } from './unitIcons';
import { UnitLink } from './UnitLink';

const INDENT_WIDTH = 18;
/** A deeper indent would leave a narrow phone no width for the name. */
const MAX_INDENT_DEPTH = 4;

/** A sub-unit that is added from the menu must be visible afterwards, which `expandUnit` ensures. */
export type OpenUnitMenu = (unit: Unit, expandUnit: () => void) => void;

interface TreeRowProps extends OrganizationRow {
  counts: StatusCounts | undefined;
  onExpandedChange: (unitId: string, isExpanded: boolean) => void;
  /** Undefined for a role that cannot edit units. */
  onOpenMenu: OpenUnitMenu | undefined;
}

/** The rows of one root unit join into one card. */
export const TreeRow = memo(function TreeRow(props: TreeRowProps) {
  const { t } = useTranslation('organization');
  const { unit, depth, isExpanded, isLastOfRoot, counts, onExpandedChange, onOpenMenu } = props;
  const { name } = unit;
  return (
    <View
      className={joinClassNames(
        'flex-row items-start border-x border-border bg-surface',
        depth === 0 && 'rounded-t-card border-t',
        isLastOfRoot && 'mb-2.5 rounded-b-card border-b',
      )}
      style={{ paddingLeft: 4 + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
    >
      {isExpanded === undefined ? (
        <View className="mt-2.5 h-target w-target items-center justify-center">
          <Icon name={UNIT_ICONS[unit.kind]} size={20} color="secondary" />
        </View>
      ) : (
        <Touchable
          accessibilityLabel={t(isExpanded ? 'tree.collapse' : 'tree.expand', { name })}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(unit.id, !isExpanded)}
          className="mt-2.5 items-center justify-center"
        >
          <View className="h-8 w-8 items-center justify-center rounded-full bg-surfaceMuted">
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={18} />
          </View>
        </Touchable>
      )}
      <View className="flex-1">
        {depth > 0 && <Divider />}
        <View className="pr-2">
          <UnitLink unit={unit} counts={counts} hasChevron={!onOpenMenu} />
        </View>
        {onOpenMenu && (
          <View className="absolute right-0 top-2.5">
            <IconButton
              variant="plain"
              icon="ellipsis-vertical"
              accessibilityLabel={t('tree.actions', { name })}
              onPress={() => onOpenMenu(unit, () => onExpandedChange(unit.id, true))}
            />
          </View>
        )}
      </View>
    </View>
  );
});
