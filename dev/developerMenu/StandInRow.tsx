import { useState } from "react";

import type { IconName } from "../../src/components/icons/Icon";
import { SelectRow } from "../../src/components/lists/SelectRow";

interface StandInRowProps<StandIn, Property extends keyof StandIn> {
  title: string;
  icon: IconName;
  standIn: StandIn;
  property: Property;
  values: readonly StandIn[Property][];
}

/** Sets one property of a stand-in, until the page reloads. */
export function StandInRow<StandIn extends object, Property extends keyof StandIn>({
  standIn,
  property,
  values,
  ...rowProps
}: StandInRowProps<StandIn, Property>) {
  const [currentValue, setCurrentValue] = useState(standIn[property]);

  return (
    <SelectRow
      {...rowProps}
      tone="neutral"
      options={values.map((value) => ({ value, label: String(value ?? "none") }))}
      value={currentValue}
      onChange={(value) => {
        Reflect.set(standIn, property, value);
        setCurrentValue(value);
      }}
    />
  );
}
