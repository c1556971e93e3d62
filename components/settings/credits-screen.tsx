import Building from "lucide-react-native/icons/building";
import Palette from "lucide-react-native/icons/palette";
import Shapes from "lucide-react-native/icons/shapes";
import Type from "lucide-react-native/icons/type";
import { Linking } from "react-native";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { toast } from "@/components/ui/toast";

const CREDITS = [
  {
    icon: Building,
    title: "Cities",
    subtitle: "GeoNames · CC BY 4.0",
    url: "https://www.geonames.org",
  },
  {
    icon: Type,
    title: "Typeface",
    subtitle: "Inter, by the Inter Project Authors · SIL Open Font License 1.1",
    url: "https://github.com/rsms/inter",
  },
  { icon: Shapes, title: "Icons", subtitle: "Lucide · ISC License", url: "https://lucide.dev" },
  {
    icon: Palette,
    title: "Look",
    subtitle: "After NextRep, by Liebesfreud",
    url: "https://github.com/Liebesfreud/NextRep",
  },
];

export function CreditsScreen() {
  return (
    <Screen
      title="Credits"
      subtitle="Samebar builds on public work. Each gym names its source on its own page."
      back="/settings"
    >
      <Card className="py-1">
        <List>
          {CREDITS.map(({ url, ...credit }) => (
            <ListRow
              key={url}
              {...credit}
              onPress={() => void Linking.openURL(url).catch(toast.error)}
            />
          ))}
        </List>
      </Card>
    </Screen>
  );
}
