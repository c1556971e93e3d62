import type { Crew } from "@samebar/core/crews/contract";
import { invitesApi } from "@samebar/core/invites/contract";
import { formatShareCode } from "@samebar/core/text/share-code";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import { useCallback, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/error-state";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAction } from "@/data/requests";
import { formatShortDate } from "@/lib/dates";
import { QrCode } from "./qr-code";
import { useCodeSharing } from "./use-code-sharing";

export function InviteByCode({ crew }: { crew: Crew }) {
  const sharing = useCodeSharing();
  const {
    mutate,
    data: shared,
    error,
  } = useAction(invitesApi.shareCode, { waitsForTopics: false });
  const fetchCode = useCallback(() => mutate({ params: { crewId: crew.id } }), [mutate, crew.id]);
  useEffect(fetchCode, [fetchCode]);

  if (error) return <ErrorState error={error} onRetry={fetchCode} />;
  if (!shared)
    return (
      <SkeletonGroup>
        <Skeleton className="h-72" />
      </SkeletonGroup>
    );

  const code = formatShareCode(shared.code);
  const message = `Lift with us in ${crew.name} on Samebar: ${shared.link} (code ${code})`;
  return (
    <>
      <View className="items-center gap-3 py-2">
        <QrCode text={shared.link} label="QR code of the invite link" />
        <Text
          variant="title"
          selectable
          testID="invite-code"
          className="text-center tracking-[1px]"
        >
          {code}
        </Text>
        <Text tone="muted" className="text-center">
          Anyone with this code can join until {formatShortDate(shared.expiresAt)}.
        </Text>
      </View>
      <View className="gap-2">
        <Button label="Share link" icon={Share} onPress={() => sharing.share(message)} />
        <Button
          label="Copy code"
          icon={Copy}
          variant="secondary"
          onPress={() => sharing.copy(code)}
        />
      </View>
    </>
  );
}
