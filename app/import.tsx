export { ImportScreen as default } from "@/components/imports/import-screen";
