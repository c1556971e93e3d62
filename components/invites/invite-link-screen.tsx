import { isRefusal } from "@samebar/core/contract/refusal";
import { invitesApi } from "@samebar/core/invites/contract";
import { countOf } from "@samebar/core/text/count";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import TicketX from "lucide-react-native/icons/ticket-x";
import Users from "lucide-react-native/icons/users";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Loaded } from "@/components/ui/loaded";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAction, useRead } from "@/data/requests";

/** Asks before joining, because joining shows the crew my name and my sets. */
export function InviteLinkScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const invite = useRead(invitesApi.lookUpCode, { params: { code } }, { gcTime: 0 });
  const join = useAction(invitesApi.join);

  const joined = invite.data?.isMember ? invite.data : join.data;
  if (joined) return <Redirect href={`/crews/${joined.crewId}`} />;

  if (isRefusal(invite.error, "invalid", "not_found", "expired", "conflict")) {
    return (
      <Screen title="Crew invite">
        <EmptyState
          icon={TicketX}
          tone="muted"
          title="This link doesn't work"
          message={invite.error.message}
          action={
            <Button label="Enter another code" onPress={() => router.replace("/crews/join")} />
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Crew invite"
      footer={
        invite.data && (
          <Button
            label="Join crew"
            size="lg"
            loading={join.isPending}
            onPress={() => join.mutate({ body: { code } })}
          />
        )
      }
    >
      <Loaded query={invite}>
        {({ crewName, fromName, memberCount }) => (
          <EmptyState
            icon={Users}
            title={`${fromName} invites you to ${crewName}`}
            message={`It has ${countOf(memberCount, "member")}. Crewmates see your name, and your targets and sets when you train together.`}
          />
        )}
      </Loaded>
      {join.error && <Notice tone="danger" message={join.error.message} />}
    </Screen>
  );
}
