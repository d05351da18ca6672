import type { Target } from '../targets';

/** The `title` and `serial` props of a header that names `target`. */
export function getTargetTitle({ targetType, record }: Target): { title: string; serial?: string } {
  return targetType === 'item'
    ? { title: record.model, serial: record.serial }
    : { title: record.name };
}
