export { GymScreen as default } from "@/components/gyms/detail/gym-screen";
