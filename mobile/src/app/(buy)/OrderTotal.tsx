import { priceOrder } from "@repasse/domain/core";
import { useWindowDimensions } from "react-native";
import { Button, type ButtonProps } from "@/components/Button";
import { TotalBar } from "@/components/TotalBar";
import { sizes } from "@/constants/theme";
import { eventTexts } from "@/i18n/browsing";
import { commonTexts } from "@/i18n/common";

export interface Terms {
  qty: number;
  unitPriceCents: number;
}

/** The floating bar with the final price, and the way on to the next step. */
export function OrderTotal({ terms, next }: { terms: Terms; next: ButtonProps }) {
  const isNarrow = useWindowDimensions().width < sizes.narrowPhone;
  return (
    <TotalBar
      caption={eventTexts().totalFor(commonTexts().tickets(terms.qty))}
      totalCents={priceOrder(terms.qty, terms.unitPriceCents).totalCents}
    >
      <Button {...next} iconAfter={isNarrow ? undefined : next.iconAfter} />
    </TotalBar>
  );
}
