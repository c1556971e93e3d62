import { useState } from "react";
import { AddressStep } from "./address-step";
import { CodeStep } from "./code-step";

export function SignInScreen() {
  const [email, setEmail] = useState("");
  const [codeSent, setCodeSent] = useState(false);

  if (codeSent) return <CodeStep email={email} onBack={() => setCodeSent(false)} />;
  return (
    <AddressStep
      email={email}
      onSent={(address) => {
        setEmail(address);
        setCodeSent(true);
      }}
    />
  );
}
