import { useMemo, useState } from 'react';

import type { EventKind } from '@/api/types';
import { useCompanyView, useEvents, useUser } from '@/hooks/data';
import { useMemberships } from '@/hooks/members/useMemberships';
import { useFormats } from '@/i18n/useFormats';
import { ActivityFilterForm, groupEventsByDate, listUserOptions } from '@/lib/activity/activity';
import type { EventFilter } from '@/sync/view/localHistory';

const NO_FILTERS = { ...new ActivityFilterForm() };

function toEventFilter(kind: EventKind | null, filters: ActivityFilterForm): EventFilter {
  return {
    kind: kind ?? undefined,
    userId: filters.userId ?? undefined,
    fromOn: filters.fromOn ?? undefined,
    toOn: filters.toOn ?? undefined,
  };
}

export function useActivity() {
  const { formatDate, getInstantDate } = useFormats();
  const user = useUser();
  const unitManagers = useCompanyView((view) => view.scope.unitManagers);
  const { memberships = [] } = useMemberships();
  const [kind, setKind] = useState<EventKind | null>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const history = useEvents(toEventFilter(kind, filters));
  const { events } = history;
  const { events: unfilteredEvents } = useEvents({});

  const sections = useMemo(
    () =>
      [...groupEventsByDate(events, getInstantDate)].map(([date, items]) => ({
        key: date,
        label: formatDate(date, 'long'),
        items,
      })),
    [events, formatDate, getInstantDate],
  );

  // Only an admin may list the members, and that list lacks former ones, so the loaded events add their authors.
  const userOptions = listUserOptions([
    ...[...unfilteredEvents, ...events].map(({ userId, actorName }) => ({
      userId,
      name: actorName,
    })),
    ...unitManagers,
    ...memberships,
    { userId: user.id, name: user.name },
  ]);

  function resetFilters() {
    setKind(null);
    setFilters(NO_FILTERS);
  }

  const filterCount = Object.values(filters).filter(Boolean).length;
  return {
    history,
    sections,
    userOptions,
    kind,
    setKind,
    filters,
    setFilters,
    filterCount,
    resetFilters,
  };
}
