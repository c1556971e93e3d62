import { useMutation } from "@tanstack/react-query";
import { QueuedSetsNotice } from "@/components/account/queued-sets-notice";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { toast } from "@/components/ui/toast";
import { useAccount, useAuth } from "@/data/provider";
import { useServices } from "@/hooks/use-services";

interface SignOutSheetProps {
  open: boolean;
  onClose: () => void;
  everywhere?: boolean;
}

export function SignOutSheet({ everywhere, ...sheet }: SignOutSheetProps) {
  const { files } = useServices();
  const auth = useAuth();
  const account = useAccount();
  const signOut = useMutation({
    mutationFn: () => (everywhere ? auth.signOutEverywhere(account) : auth.signOut()),
    onSuccess: files.discardShared,
    onError: toast.error,
  });
  const action = everywhere ? "Sign out everywhere" : "Sign out";

  return (
    <ConfirmSheet
      {...sheet}
      title={`${action}?`}
      message={
        everywhere
          ? "Every device is signed out at once, this one too. Your passkeys keep working."
          : "Your history and records stay in your account."
      }
      confirmLabel={action}
      destructive
      loading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    >
      <QueuedSetsNotice message="Nothing is lost: sign in on this phone again, and it sends what is waiting." />
    </ConfirmSheet>
  );
}
