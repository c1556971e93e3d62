import { recordsApi } from "@samebar/core/records/contract";
import Plus from "lucide-react-native/icons/plus";
import Scale from "lucide-react-native/icons/scale";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useMe } from "@/data/provider";
import { useRead } from "@/data/requests";
import { TrendChart } from "../chart/trend-chart";
import { RecentWeighIns } from "./recent-weigh-ins";
import { WeighInSheet } from "./weigh-in-sheet";

export function BodyweightScreen() {
  const { unit } = useMe();
  const query = useRead(recordsApi.listWeighIns);
  const [isLogging, setIsLogging] = useState(false);

  return (
    <Screen
      title="Bodyweight"
      subtitle="Only you see it. It counts as load in lifts such as pull-ups and dips."
      back="/records"
      footer={
        <Button label="Log a weigh-in" icon={Plus} size="lg" onPress={() => setIsLogging(true)} />
      }
    >
      <Loaded query={query} skeleton={<Skeleton className="h-80 rounded-2xl" />}>
        {(weighIns) =>
          weighIns.length === 0 ? (
            <EmptyState
              icon={Scale}
              title="No weigh-ins yet"
              message="Log one to start your chart."
            />
          ) : (
            <>
              <Card>
                <TrendChart name="Bodyweight" trend={weighIns} unit={unit} />
              </Card>
              {weighIns.length > 1 && <RecentWeighIns weighIns={weighIns} />}
            </>
          )
        }
      </Loaded>
      {isLogging && <WeighInSheet onClose={() => setIsLogging(false)} />}
    </Screen>
  );
}
