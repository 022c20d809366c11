export default function RankingScreen() {
  return null;
}
