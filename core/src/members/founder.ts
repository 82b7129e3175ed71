import type { User } from "../accounts/forms";
import type { Member } from "../records/entities";

/** Whoever creates an organization is its first Admin. */
export function foundingMember(id: string, user: User, createdAt: string): Member {
  return {
    id,
    version: 0,
    userId: user.id,
    email: user.email,
    displayName: user.name,
    phone: null,
    role: "admin",
    wholeOrganization: true,
    projectIds: [],
    centerIds: [],
    seesPersonalDetails: true,
    status: "active",
    invitedAt: createdAt,
  };
}
