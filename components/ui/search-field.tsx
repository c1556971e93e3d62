import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { IconButton } from "./icon-button";
import { Input, type InputProps } from "./input";

interface SearchFieldProps extends Omit<InputProps, "icon" | "suffix"> {
  /** Spoken, and the placeholder unless another is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        input.value !== "" && (
          <IconButton icon={X} label="Clear" tone="muted" onPress={() => input.onChangeText("")} />
        )
      }
      {...input}
    />
  );
}
