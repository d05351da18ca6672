import { InviteMemberScreen } from '@/screens/members/InviteMemberScreen';
import { MemberDetailScreen } from '@/screens/members/MemberDetailScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';

import { Stack } from '../stack';

export type MembersParamList = {
  Members: undefined;
  InviteMember: undefined;
  /** Shows a member or an open invite. `isEmailSent` is the outcome of a new invite's email. */
  MemberDetail: { membershipId: string; isEmailSent?: boolean };
};

export const membersRoutes = (
  <>
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
  </>
);
