import type { TargetType } from '@/api/types';

/** The name and parameters of the detail screen of an item, kit or fall system. */
export function getTargetRoute(targetType: TargetType, id: string): [name: string, params: object] {
  if (targetType === 'item') return ['ItemDetail', { itemId: id }];
  return targetType === 'kit'
    ? ['KitDetail', { kitId: id }]
    : ['FallSystemDetail', { fallSystemId: id }];
}
