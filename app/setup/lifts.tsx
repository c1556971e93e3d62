export { SetupLiftsScreen as default } from "@/components/records/one-rep-max/setup-lifts-screen";
