import { Card } from "../../../components/lists/Card";
import { AppText } from "../../../components/text/AppText";

/** Stands in for a section's empty list. */
export function HintCard({ message }: { message: string }) {
  return (
    <Card>
      <AppText color="textMuted">{message}</AppText>
    </Card>
  );
}
