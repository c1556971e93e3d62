import Database from "lucide-react-native/icons/database";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

const FACTS = [
  {
    icon: Database,
    title: "What we store",
    text: "Your e-mail address and profile, your crews, sets and notes, your gym and plan, and your passkeys and devices. Of a file that you import, we keep its name and its sets. There are no ads and no trackers.",
  },
  {
    icon: Lock,
    title: "Only you see",
    text: "Your e-mail address, bodyweight, heart rate, strength profile and notes.",
  },
  {
    icon: Users,
    title: "Your crew sees",
    text: "Your name, your bar and plates, your targets and sets in that crew's sessions, and which of them were records. It sees nothing of your other crews.",
  },
  {
    icon: Search,
    title: "Other members see",
    text: "Your name, if they search for it or open the gym that you chose as yours. You can turn name search off. Someone you block can't find you, see you at a gym or invite you.",
  },
  {
    icon: MapPin,
    title: "Your position",
    text: "It is used to find the gyms around you, and is neither stored nor logged.",
  },
  {
    icon: HeartPulse,
    title: "Your health data",
    text: "Only if you allow it do we keep your heart rate with each set, and save your workouts to your phone's health app.",
  },
  {
    icon: Sparkles,
    title: "The AI sees",
    text: "The crew's goals, days a week, rough strength levels, recent exercises and equipment. Never a name, an address or anything that you typed.",
  },
  {
    icon: Trash,
    title: "Leaving",
    text: "Export everything or delete your account in Settings, on any plan. Your crewmates keep their own history, where you appear as “Former member”.",
  },
];

export function PrivacyFacts() {
  return FACTS.map(({ text, ...heading }) => (
    <Card key={heading.title} {...heading} className="gap-2">
      <Text tone="muted">{text}</Text>
    </Card>
  ));
}
