export interface AccountTables {
  users: { id: string; email: string; name: string; passwordHash: string | null; createdAt: string };
  signIns: { id: string; userId: string; generation: number; lastUsedAt: string };
  signInAttempts: { nameHash: string; attempts: number; firstAt: string };
  resetCodes: { userId: string; origin: string; codeHash: string; expiresAt: string; issuingOrgId: string | null };
}
