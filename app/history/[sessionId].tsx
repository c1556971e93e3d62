import { useLocalSearchParams } from "expo-router";
import { SessionDetailScreen } from "@/components/history/detail/session-detail-screen";

export default function SessionDetailRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionDetailScreen sessionId={sessionId} />;
}
