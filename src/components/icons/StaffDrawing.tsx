import Svg, { Circle, Ellipse, Path } from "react-native-svg";

import { useThemeColors } from "../../hooks/useThemeColors";

export function StaffDrawing() {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={210} height={126} viewBox="0 0 210 126">
      <Circle cx={105} cy={63} r={62} fill={colors.surfaceMuted} />
      <Path
        d="M1 35h208M1 49h208M1 63h208M1 77h208M1 91h208"
        stroke={colors.textMuted}
        strokeOpacity={0.35}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        d="M81 105h42M113 48v54"
        stroke={colors.action}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Ellipse
        cx={102}
        cy={105}
        rx={12.5}
        ry={8.8}
        transform="rotate(-20 102 105)"
        fill={colors.action}
      />
    </Svg>
  );
}
