import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../../../components/icons/Icon";
import { type Attendance, ATTENDANCE_VALUES } from "../../../models/participation";
import { TONES } from "../../../theme/tones";

const ATTENDANCE_STYLES = {
  present: { icon: "check", tone: TONES.success },
  late: { icon: "schedule", tone: TONES.warning },
  absent: { icon: "close", tone: TONES.danger },
} as const;

interface AttendanceToggleProps {
  studentName: string;
  value: Attendance | null;
  onChange: (attendance: Attendance) => void;
}

export function AttendanceToggle({ studentName, value, onChange }: AttendanceToggleProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={studentName}
      className="flex-row rounded-control bg-background"
    >
      {ATTENDANCE_VALUES.map((attendance) => {
        const { icon, tone } = ATTENDANCE_STYLES[attendance];
        const isSelected = attendance === value;
        return (
          <Pressable
            key={attendance}
            role="radio"
            aria-label={`${studentName}: ${t(`common.attendance.${attendance}`)}`}
            aria-checked={isSelected}
            onPress={() => onChange(attendance)}
            className={clsx(
              "h-11 w-11 items-center justify-center rounded-control border-2 border-background active:opacity-60",
              isSelected && tone.mutedClassName,
            )}
          >
            <Icon name={icon} size={20} color={isSelected ? tone.foreground : "textMuted"} />
          </Pressable>
        );
      })}
    </View>
  );
}
