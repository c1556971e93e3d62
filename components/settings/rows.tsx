import { accountApi } from "@samebar/core/account/contract";
import type { Preference } from "@samebar/core/account/profile";
import { router, type Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { List, ListRow, type RowContentProps } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { toast } from "@/components/ui/toast";
import { useMe } from "@/data/provider";
import { useAction } from "@/data/requests";

interface RowGroupProps {
  title: string;
  icon: LucideIcon;
  /** Above the rows. */
  notice?: ReactNode;
  children: ReactNode;
}

export function RowGroup({ notice, children, ...heading }: RowGroupProps) {
  return (
    <Card {...heading} className="gap-2 pb-1">
      {notice}
      <List>{children}</List>
    </Card>
  );
}

export function LinkRow({ href, ...content }: RowContentProps & { href: Href }) {
  return <ListRow {...content} onPress={() => router.navigate(href)} />;
}

interface PreferenceRowProps extends Pick<RowContentProps, "title" | "subtitle" | "icon"> {
  preference: Preference;
}

/** The switch moves at once, and moves back if the change can't be saved. */
export function PreferenceRow({ preference, ...content }: PreferenceRowProps) {
  const saved = useMe()[preference];
  const save = useAction(accountApi.update, { onError: toast.error });
  const saving = save.isPending ? save.variables.body[preference] : undefined;
  return (
    <SwitchRow
      {...content}
      value={saving ?? saved}
      onChange={(on) => save.mutate({ body: { [preference]: on } })}
    />
  );
}
