export type MembersParamList = {
  Members: undefined;
  InviteMember: undefined;
  MemberDetail: { membershipId: string };
};

export const membersRoutes = <></>;
