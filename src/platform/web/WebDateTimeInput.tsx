import type { DateTimeInputProps } from "../../interfaces/DateTimeInput";

const INPUT_BY_MODE = {
  // Without `max`, browsers accept six-digit years.
  date: { type: "date", max: "9999-12-31" },
  time: { type: "time" },
  datetime: { type: "datetime-local", max: "9999-12-31T23:59" },
};

export function WebDateTimeInput({ mode, value, onChange, label, locale }: DateTimeInputProps) {
  return (
    <input
      {...INPUT_BY_MODE[mode]}
      aria-label={label}
      lang={locale}
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
      className="min-h-11 w-full min-w-0 border-0 bg-transparent p-0 font-regular text-[16px] text-text"
    />
  );
}
