export { ProfileSetupScreen as default } from "@/components/account/profile-setup-screen";
