export { DevicesScreen as default } from "@/components/auth/devices-screen";
