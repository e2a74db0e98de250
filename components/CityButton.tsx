import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { CitySheet } from "@/components/overlays/CitySheet";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { getCityName } from "@/utils/cities";

/** The city under a tab's title, which opens the city list. */
export function CityButton({
  value,
  onChange,
}: {
  value: string;
  onChange: (cityId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const cityName = getCityName(value, useLanguage());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t("common.cities.title")}: ${cityName}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="location" size={sizes.iconSmall} color="accent" />
        <AppText variant="secondary" color="secondary" numberOfLines={1}>
          {cityName}
        </AppText>
        <Icon name="chevron-down" size={sizes.iconSmall} color="secondary" />
      </Touchable>
      <CitySheet isOpen={isOpen} onClose={() => setIsOpen(false)} value={value} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    marginVertical: -spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
