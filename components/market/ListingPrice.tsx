import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ListingSummary } from "@/api/market";
import { AppText } from "@/components/AppText";
import { Inline } from "@/components/layout/Stack";
import { spacing } from "@/constants/theme";
import { formatMoney } from "@/utils/money";

interface ListingPriceProps {
  listing: Pick<ListingSummary, "price" | "currency" | "rentalUnit">;
  variant?: "price" | "tabTitle";
}

export function ListingPrice({ listing, variant = "price" }: ListingPriceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline isWrapping gap="none" style={styles.row}>
      <AppText variant={variant} isTabular>
        {listing.price === 0 ? t("market.free") : formatMoney(listing.price, listing.currency)}
      </AppText>
      {listing.rentalUnit && (
        <AppText variant="secondary" color="secondary">
          {t(`market.rentalUnits.${listing.rentalUnit}`)}
        </AppText>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "baseline", columnGap: spacing.xs } });
