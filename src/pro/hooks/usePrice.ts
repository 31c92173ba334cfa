import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { chosenBilling } from "@/pro/chosenBilling";

/** The store's price as it writes it, or words for why there is none. */
export function usePrice(): string {
  const { t } = useTranslation();
  const [price, setPrice] = useState<string | null>();
  useEffect(() => {
    chosenBilling()
      .getProduct()
      .then(
        (product) => setPrice(product.localizedPrice),
        () => setPrice(null),
      );
  }, []);
  return price ?? t(price === null ? "pro.priceMissing" : "pro.priceLoading");
}
