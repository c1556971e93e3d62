import type { LucideIcon } from "lucide-react-native";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";

interface OfferCardProps {
  title: string;
  icon: LucideIcon;
  message: string;
  accept: ButtonProps;
  onDecline: () => void;
}

/** Something optional, to take up or turn down. */
export function OfferCard({ message, accept, onDecline, ...heading }: OfferCardProps) {
  return (
    <Card {...heading}>
      <Text tone="muted">{message}</Text>
      <Row className="flex-wrap gap-2">
        <Button
          label="No thanks"
          variant="ghost"
          tone="muted"
          size="sm"
          className="grow"
          onPress={onDecline}
        />
        <Button variant="secondary" tone="accent" size="sm" className="grow" {...accept} />
      </Row>
    </Card>
  );
}
