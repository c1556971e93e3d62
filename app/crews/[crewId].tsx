export { CrewScreen as default } from "@/components/crews/crew-screen";
