export { ReferralLinkScreen as default } from "@/components/referrals/referral-link-screen";
