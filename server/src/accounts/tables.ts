export interface AccountTables {
  users: { id: string; email: string; name: string; passwordHash: string | null; createdAt: string };
  signIns: { id: string; userId: string; generation: number; device: string; startedAt: string; lastUsedAt: string };
  /** `lastStep` is that of the last code that was accepted. Until there is one, two-step sign-in is not on yet. */
  twoStep: { userId: string; secret: string; lastStep: number | null };
  recoveryCodes: { userId: string; codeHash: string };
  signInAttempts: { nameHash: string; attempts: number; firstAt: string };
  resetCodes: { userId: string; origin: string; codeHash: string; expiresAt: string; issuingOrgId: string | null };
}
