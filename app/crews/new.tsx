export { NewCrewScreen as default } from "@/components/crews/new-crew-screen";
