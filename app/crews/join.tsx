export { EnterCodeScreen as default } from "@/components/invites/enter-code-screen";
