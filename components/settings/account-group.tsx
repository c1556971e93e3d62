import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { SignOutSheet } from "@/components/auth/sign-out-sheet";
import { ListRow } from "@/components/ui/list-row";
import { LinkRow, RowGroup } from "./rows";

export function AccountGroup() {
  return (
    <RowGroup title="Account" icon={UserRound}>
      <LinkRow icon={KeyRound} title="Passkeys" href="/settings/passkeys" />
      <LinkRow icon={Smartphone} title="Signed-in devices" href="/settings/devices" />
      <SignOutRow />
      <LinkRow icon={Trash} title="Delete account" tone="danger" href="/settings/delete" />
    </RowGroup>
  );
}

function SignOutRow() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} title="Sign out" chevron={false} onPress={() => setAsking(true)} />
      <SignOutSheet open={asking} onClose={() => setAsking(false)} />
    </>
  );
}
