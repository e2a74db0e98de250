import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { TextField, type TextFieldProps } from "@/components/form/TextField";
import { Icon } from "@/components/Icon";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { Touchable } from "@/components/Touchable";
import { countries, type Country, phoneFormats } from "@/constants/countries";
import { sizes, spacing } from "@/constants/theme";
import { isolateLeftToRight } from "@/utils/text";

interface IdentifierFieldProps extends TextFieldProps {
  kind: "phone" | "email";
  country: Country;
  onCountryChange: (country: Country) => void;
}

/** A phone number with its country, or an e-mail address. The server normalises either. */
export function IdentifierField({
  kind,
  country,
  onCountryChange,
  ...field
}: IdentifierFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  if (kind === "email") {
    return (
      <TextField
        key="email"
        isLeftToRight
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder="name@example.com"
        {...field}
      />
    );
  }

  const { diallingCode, example } = phoneFormats[country];
  const countryButton = (
    <Touchable
      aria-label={`${t("auth.country")}: ${t(`common.countries.${country}`)}`}
      onPress={() => setIsChoosingCountry(true)}
      style={styles.countryButton}
    >
      <AppText variant="label">{isolateLeftToRight(diallingCode)}</AppText>
      <Icon name="chevron-down" size={sizes.iconSmall} color="secondary" />
    </Touchable>
  );
  return (
    <>
      <TextField
        isLeftToRight
        inputMode="tel"
        autoComplete="tel"
        placeholder={example}
        leading={countryButton}
        {...field}
      />
      <OptionSheet
        title={t("auth.country")}
        isOpen={isChoosingCountry}
        onClose={() => setIsChoosingCountry(false)}
        options={countries.map((value) => ({
          value,
          label: `${t(`common.countries.${value}`)} ${isolateLeftToRight(phoneFormats[value].diallingCode)}`,
        }))}
        value={country}
        onChange={onCountryChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countryButton: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
