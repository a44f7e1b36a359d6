export { MatchesScreen as default } from "@/components/transactions/MatchesScreen";
