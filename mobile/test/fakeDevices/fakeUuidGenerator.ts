import { randomUUID } from 'node:crypto';

import type { UuidGenerator } from '@/device/types';

/** Random rather than sequential, so that two fake devices in one test never collide. */
export function createFakeUuidGenerator(): UuidGenerator {
  return { createUuid: () => randomUUID() };
}
