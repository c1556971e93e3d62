import type { Crew } from "@samebar/core/crews/contract";
import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { CrewRow } from "@/components/crews/crew-row";
import { useHasOpenSession } from "@/components/crews/use-has-open-session";
import { Button } from "@/components/ui/button";
import { List } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";

/** Leads to the Generator, asking which crew only when there are several. */
export function StartSessionButton({ crews }: { crews: Crew[] }) {
  const [choosing, setChoosing] = useState(false);
  const hasOpenSession = useHasOpenSession();
  const onlyCrew = crews.length === 1 ? crews[0] : undefined;

  function generateFor({ id }: Crew) {
    setChoosing(false);
    router.navigate(`/generate?crewId=${id}`);
  }

  return (
    <>
      <Button
        label="Start session"
        size="lg"
        icon={Play}
        variant={hasOpenSession ? "secondary" : "primary"}
        onPress={() => (onlyCrew ? generateFor(onlyCrew) : setChoosing(true))}
      />
      <Sheet open={choosing} onClose={() => setChoosing(false)} title="Which crew?">
        <List>
          {crews.map((crew) => (
            <CrewRow key={crew.id} crew={crew} onPress={() => generateFor(crew)} />
          ))}
        </List>
      </Sheet>
    </>
  );
}
