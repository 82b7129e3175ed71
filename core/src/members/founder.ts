import type { User } from "../accounts/forms";
import type { Member } from "../records/entities";

/** Whoever creates an organization is its first Admin. The role alone gives access, so a demotion leaves none behind. */
export function foundingMember(id: string, user: User, createdAt: string): Member {
  return {
    id,
    version: 0,
    userId: user.id,
    email: user.email,
    displayName: user.name,
    phone: null,
    role: "admin",
    wholeOrganization: false,
    projectIds: [],
    centerIds: [],
    seesPersonalDetails: false,
    status: "active",
    invitedAt: createdAt,
  };
}
