export { UpgradeScreen as default } from "@/components/plans/upgrade-screen";
