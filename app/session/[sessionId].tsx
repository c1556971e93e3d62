import { useLocalSearchParams } from "expo-router";
import { SessionScreen } from "@/components/session/session-screen";

export default function Session() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionScreen key={sessionId} sessionId={sessionId} />;
}
