export { StrengthScreen as default } from "@/components/records/one-rep-max/strength-screen";
