import { useSession } from '@/hooks/data';

/** The address of the session that the server ended, or null. */
export function useExpiredEmail(): string | null {
  const session = useSession();
  return session.status === 'signedOut' ? session.expiredEmail : null;
}
