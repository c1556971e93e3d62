export { InviteLinkScreen as default } from "@/components/invites/invite-link-screen";
