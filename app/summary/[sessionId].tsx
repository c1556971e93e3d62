import { useLocalSearchParams } from "expo-router";
import { SummaryScreen } from "@/components/history/summary/summary-screen";

export default function SummaryRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SummaryScreen sessionId={sessionId} />;
}
