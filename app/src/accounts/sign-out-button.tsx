import type { ReactNode } from "react";
import { useState } from "react";
import { Button } from "../kit/button";
import { ConfirmDialog } from "../kit/dialog";
import { t } from "../messages/i18n";
import { attempt } from "../messages/outcomes";
import { useAccount } from "./use-account";

/** Asks first if the device holds work that the server does not. */
export function SignOutButton(): ReactNode {
  const account = useAccount();
  const [unsent, setUnsent] = useState(0);
  const begin = async (): Promise<void> => {
    const count = await account.countUnsent();
    if (count > 0) setUnsent(count);
    else await account.signOut();
  };
  return (
    <>
      <Button kind="quiet" destructive label={t("accounts.signOut")} onPress={() => attempt(begin())} />
      {unsent > 0 && (
        <ConfirmDialog
          title={t("accounts.unsentTitle")}
          body={t("accounts.unsentBody", { count: unsent })}
          label={t("accounts.signOut")}
          keepLabel={t("accounts.stay")}
          onPress={() => attempt(account.signOut())}
          onClose={() => setUnsent(0)}
        />
      )}
    </>
  );
}
