export { LinkScreen as default } from "@/components/accounts/LinkScreen";
