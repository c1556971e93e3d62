import { useLocalSearchParams } from "expo-router";
import { SummaryScreen } from "@/components/history/summary/summary-screen";

export default function SummaryRoute() {
  const { sessionId, from } = useLocalSearchParams<{ sessionId: string; from?: string }>();
  return <SummaryScreen sessionId={sessionId} fromHistory={from === "history"} />;
}
