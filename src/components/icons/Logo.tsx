import Svg, { Ellipse, Path, Rect } from "react-native-svg";

import { THEME_COLORS } from "../../theme/colors";

// The logo keeps its colours in the dark theme.
const { action, onAction } = THEME_COLORS.light;

export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={17} fill={action} />
      <Path
        d="M12 20h48M12 29h48M12 38h48"
        stroke={onAction}
        strokeOpacity={0.45}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M19 51h32M43 15v34" stroke={onAction} strokeWidth={3.6} strokeLinecap="round" />
      <Ellipse
        cx={34.5}
        cy={51}
        rx={10.5}
        ry={7.6}
        transform="rotate(-20 34.5 51)"
        fill={onAction}
      />
    </Svg>
  );
}
