import BellOff from "lucide-react-native/icons/bell-off";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/hooks/use-services";
import { usePermission } from "./use-permission";

/** Stands above the notification switches while the phone would ignore them. */
export function PermissionNotice() {
  const { device } = useServices();
  const { permission, request } = usePermission();
  if (permission === undefined || permission === "granted") return null;
  const remedy =
    permission === "denied"
      ? { label: "Open phone settings", onPress: () => device.openSettings() }
      : { label: "Allow notifications", onPress: request };
  return (
    <Notice
      icon={BellOff}
      message="This phone isn't showing Samebar's notifications."
      action={<Button variant="link" size="sm" className="-my-2 -ml-[15px]" {...remedy} />}
      className="mt-2"
    />
  );
}
