import { isIPv6 } from "node:net";

const GROUPS = 8;
const GROUPS_OF_NETWORK = 4;

/** The /64 of an IPv6 address, since one phone can take any address in it. Anything else is unchanged. */
export function networkOf(ip: string): string {
  const holdsIPv4 = ip.includes(".");
  if (holdsIPv4 || !isIPv6(ip)) return ip;
  const [head = [], tail = []] = ip.split("::").map((part) => part.split(":").filter(Boolean));
  const leftOut = Array<string>(GROUPS - head.length - tail.length).fill("0");
  return [...head, ...leftOut, ...tail].slice(0, GROUPS_OF_NETWORK).join(":");
}
