import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Icon, IconButton, joinClassNames, Touchable } from '@/components/ui';
import type { OrganizationRow } from '@/lib/organization/treeRows';
import type { StatusCounts } from '@/lib/statusCounts';

import { UNIT_ICONS } from './unitIcons';
import { UnitLink } from './UnitLink';

const INDENT_WIDTH = 18;
/** A deeper indent would leave a narrow phone no width for the name. */
const MAX_INDENT_DEPTH = 4;

interface TreeRowProps {
  row: OrganizationRow;
  counts: StatusCounts | undefined;
  onExpandedChange: (isExpanded: boolean) => void;
  /** Undefined for a role that cannot edit units. */
  onOpenMenu: (() => void) | undefined;
}

/** The rows of one root unit join into one card. */
export function TreeRow({ row, counts, onExpandedChange, onOpenMenu }: TreeRowProps) {
  const { t } = useTranslation('organization');
  const { unit, depth, isExpanded, isLastOfRoot } = row;
  const { name } = unit;
  return (
    <View className={isLastOfRoot ? 'pb-2.5' : ''}>
      <View
        className={joinClassNames(
          'flex-row border-x border-border bg-surface',
          depth === 0 && 'rounded-t-card border-t',
          isLastOfRoot && 'rounded-b-card border-b',
        )}
      >
        <View style={{ paddingLeft: 4 + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}>
          {isExpanded === undefined ? (
            <View className="mt-2.5 h-target w-target items-center justify-center">
              <Icon name={UNIT_ICONS[unit.kind]} size={20} color="secondary" />
            </View>
          ) : (
            <Touchable
              accessibilityLabel={t(isExpanded ? 'tree.collapse' : 'tree.expand', { name })}
              aria-expanded={isExpanded}
              onPress={() => onExpandedChange(!isExpanded)}
              className="mt-2.5 items-center justify-center"
            >
              <View className="h-8 w-8 items-center justify-center rounded-full bg-surfaceMuted">
                <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={18} />
              </View>
            </Touchable>
          )}
        </View>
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
                onPress={onOpenMenu}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
