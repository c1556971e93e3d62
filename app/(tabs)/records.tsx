export { RecordsScreen as default } from "@/components/records/records-screen";
