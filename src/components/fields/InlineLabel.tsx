import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";

interface InlineLabelProps {
  icon: IconName;
  label: string;
  color?: "text" | "danger";
}

export function InlineLabel({ icon, label, color }: InlineLabelProps) {
  return (
    <>
      <Icon name={icon} color={color} />
      <AppText variant="input" color={color} className="mr-auto max-w-[45%]">
        {label}
      </AppText>
    </>
  );
}
