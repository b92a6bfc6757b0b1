export { LeaderboardScreen as default } from "@/features/leaderboard/screens/LeaderboardScreen";
