import { FORMER_MEMBER } from "../people/person";

/** What the app and the web page say before an account is deleted. */
export const DELETION_CONSEQUENCES = {
  data: "Your profile, sets, records, notes and passkeys are removed for good, and every device is signed out.",
  crews: `Crewmates keep their own history, where you appear as “${FORMER_MEMBER}”. A crew that you own passes to its longest-standing member.`,
  subscription: "A subscription does not end by itself. Cancel it in the App Store or Google Play.",
};
