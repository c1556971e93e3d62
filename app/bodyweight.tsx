export { BodyweightScreen as default } from "@/components/records/bodyweight/bodyweight-screen";
