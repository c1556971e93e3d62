export { DeletionScreen as default } from "@/components/deletion/deletion-screen";
