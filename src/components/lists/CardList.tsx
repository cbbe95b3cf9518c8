import { clsx } from "clsx";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { CARD_SHADOW } from "../../theme/colors";
import { Divider } from "./Divider";

/** Puts a divider between its direct children. For unbounded data use SectionedCardList. */
export function CardList({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <View
      className={clsx("overflow-hidden rounded-card bg-surface", className)}
      style={CARD_SHADOW}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
