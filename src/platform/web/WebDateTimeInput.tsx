import { clsx } from "clsx";

import type { DateTimeInputProps } from "../../interfaces/DateTimeInput";

const INPUT_BY_MODE = {
  // Without `max`, browsers accept six-digit years.
  date: { type: "date", max: "9999-12-31" },
  time: { type: "time" },
  datetime: { type: "datetime-local", max: "9999-12-31T23:59" },
};

export function WebDateTimeInput({
  mode,
  value,
  onChange,
  label,
  locale,
  leading,
}: DateTimeInputProps) {
  return (
    // In a narrow or zoomed window the input moves under its label instead of being clipped.
    <div className="flex flex-wrap items-center justify-between gap-x-3">
      {leading}
      <input
        {...INPUT_BY_MODE[mode]}
        aria-label={label}
        lang={locale}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value || null)}
        className={clsx(
          // The browser highlights the focused part; a ring would cross the label above the input.
          "min-h-11 min-w-0 border-0 bg-transparent px-0 py-2.5 text-[16px] text-text outline-none",
          leading ? "max-w-fit grow basis-[200px] font-semibold" : "w-full font-regular",
        )}
      />
    </div>
  );
}
