export { PasskeysScreen as default } from "@/components/passkeys/passkeys-screen";
