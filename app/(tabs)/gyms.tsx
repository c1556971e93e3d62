export { GymsScreen as default } from "@/components/gyms/gyms-screen";
