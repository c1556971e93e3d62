import { invitesApi } from "@samebar/core/invites/contract";
import { referralsApi } from "@samebar/core/referrals/contract";
import { field, openTab } from "../../support/controls";
import type { Leg } from "../leg";
import { LONG_NAME } from "../sample-crew";

const EMAIL = "sam@example.com";

export const newcomer: Leg = {
  name: "a newcomer",
  routes: [
    ...["refer/[code]", "sign-in", "setup/profile", "setup/lifts", "upgrade"],
    ...["crews/join", "crews/new", "join/[code]", "+not-found"],
  ],
  async walk({ world, unit, open }) {
    const friend = await world.member(LONG_NAME);
    const params = { crewId: await world.crew(friend) };
    const invite = await friend.api(invitesApi.shareCode, { params });
    const referral = await friend.api(referralsApi.mine);
    const { phone, press, choose, stop, sheet, screen } = await open(
      null,
      `/refer/${referral.code}`,
    );

    await stop("referral-link", "Lift with your friends");
    await press("Get started");
    await stop("sign-in", "Send me a code");
    await sheet("sign-in-privacy", "Privacy", "Your privacy");
    await field(phone, "E-mail address").fill(EMAIL);
    await press("Send me a code");
    await stop("sign-in-code", "Check your inbox");
    await field(phone, "Code").fill(world.inbox.codeFor(EMAIL));

    await choose(unit);
    await stop("profile-setup", "Invited by");
    await choose("Other");
    await stop("other-bar", "Weight of the empty bar");
    await press("Close");
    await press("Continue");
    await stop("profile-setup-refused", phone.getByRole("alert"));
    await field(phone, "Name").fill("Sam Rivera");
    await field(phone, "Bodyweight").fill("120");
    await press("Continue");
    await stop("lifts-setup", "Import your history");
    await press("Continue");

    await stop("home-empty", "Create your first crew");
    await screen("upgrade", /^Trial/, "Yearly");
    await screen("join-by-code", "Join by code", "Invite code");
    await openTab(phone, "History");
    await stop("history-empty", "No sessions yet");
    await openTab(phone, "Records");
    await stop("records-empty", "No records yet");
    await screen("strength-empty", /^Strength/, "Add a lift");
    await openTab(phone, "Home");
    await press("Create a crew");
    await stop("new-crew", "Crew name");
    await field(phone, "Crew name").fill("Wednesday Morning Barbell Club");
    await sheet("back-question", "Back", "Discard what you typed?");
    await press("Create crew");
    await stop("crew-alone", "It takes two");

    await phone.goto(`/join/${invite.code}`);
    await stop("invite-link", "invites you to");
    await phone.goto("/join/ABCD2345");
    await stop("invite-link-dead", "This link doesn't work");
    await phone.goto("/nowhere");
    await stop("not-found", "This link leads nowhere");
  },
};
