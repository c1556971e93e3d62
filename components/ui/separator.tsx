import { Root } from "@rn-primitives/separator";
import { cn } from "@/lib/cn";

export function Separator({ className }: { className?: string }) {
  return <Root decorative className={cn("h-px bg-line", className)} />;
}
