import { Card } from "../lists/Card";
import { AppText } from "../text/AppText";

/** Stands in for a section's empty list. */
export function HintCard({ message }: { message: string }) {
  return (
    <Card>
      <AppText color="textMuted">{message}</AppText>
    </Card>
  );
}
