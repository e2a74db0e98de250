import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";

import { requestSignInCode, useIsSmsAvailable } from "@/api/auth";
import { AppText } from "@/components/AppText";
import { SignInArtwork } from "@/components/artwork/SignInArtwork";
import { IdentifierField } from "@/components/auth/IdentifierField";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Inline, Stack } from "@/components/layout/Stack";
import { Notice } from "@/components/Notice";
import { languageNames, languages } from "@/constants/languages";
import { brandColors, sizes, spacing } from "@/constants/theme";
import { useAppForm } from "@/hooks/useAppForm";
import { useLanguage } from "@/hooks/useLanguage";
import { ForcedDarkContext } from "@/hooks/useTheme";
import type { ScreenProps } from "@/navigation/types";
import { getApiUrl, getServices } from "@/services/registry";
import { updatePreferences } from "@/stores/preferences";
import { inferCountry } from "@/utils/deviceCountry";
import { requiredText } from "@/utils/validation";

const MAX_IDENTIFIER_LENGTH = 254;
const ARTWORK_HEIGHT_SHARE = 0.52;

const schema = z.object({ identifier: requiredText(MAX_IDENTIFIER_LENGTH) });

function LegalNote(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const renderLink = (page: "terms" | "privacy"): ReactElement => (
    <AppText
      role="link"
      variant="secondary"
      style={styles.link}
      onPress={() => void getServices().system.openUrl(`${getApiUrl()}/legal/${page}?lang=${language}`)}
    >
      {t(`auth.${page}`)}
    </AppText>
  );
  return (
    <View>
      <AppText variant="secondary" color="secondary" align="center">
        {t("auth.legalNote")}
      </AppText>
      <Inline gap="xl" style={styles.links}>
        {renderLink("terms")}
        {renderLink("privacy")}
      </Inline>
    </View>
  );
}

export default function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const isSmsAvailable = useIsSmsAvailable();
  const [prefersEmail, setPrefersEmail] = useState(false);
  const [country, setCountry] = useState(() => inferCountry(getServices().system.getLocale()));
  const kind = prefersEmail || !isSmsAvailable ? "email" : "phone";
  const form = useAppForm({
    defaultValues: { identifier: "" },
    schema,
    save: ({ identifier }) => requestSignInCode(identifier, country),
    onSaved: (codeRequest) => navigation.navigate("VerifyCode", { ...codeRequest, country }),
  });
  const identifier = form.bindField("identifier");

  return (
    <ForcedDarkContext value>
      {useIsFocused() && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={sizes.control * 2}
        keyboardShouldPersistTaps="handled"
        style={styles.screen}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.artwork}>
          <SignInArtwork width={width} height={height * ARTWORK_HEIGHT_SHARE} />
        </View>
        <Stack style={styles.form}>
          <Stack gap="xs">
            <AppText variant="cardTitle" color="gold">
              {t("common.appName")}
            </AppText>
            <AppText role="heading" variant="tabTitle">
              {t("auth.tagline")}
            </AppText>
          </Stack>
          <Inline role="radiogroup" aria-label={t("auth.language")}>
            {languages.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={languageNames[option]}
                isSelected={option === language}
                onPress={() => void updatePreferences({ language: option })}
              />
            ))}
          </Inline>
          <IdentifierField
            {...identifier}
            label={t(`auth.${kind}`)}
            kind={kind}
            country={country}
            onCountryChange={setCountry}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          {form.submitError && !identifier.error ? <Notice tone="error" message={form.submitError} /> : null}
          <Button label={t("auth.sendCode")} onPress={form.submit} isBusy={form.isSubmitting} />
          {isSmsAvailable && (
            <Button
              variant="link"
              label={t(prefersEmail ? "auth.usePhone" : "auth.useEmail")}
              onPress={() => setPrefersEmail(!prefersEmail)}
              style={styles.switchMethod}
            />
          )}
          <LegalNote />
        </Stack>
      </KeyboardAwareScrollView>
    </ForcedDarkContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: brandColors.night },
  content: { flexGrow: 1, justifyContent: "space-between" },
  // The form starts over the artwork's faded edge.
  artwork: { marginBottom: -spacing.huge },
  form: { paddingHorizontal: spacing.xl },
  switchMethod: { marginVertical: -spacing.sm },
  links: { justifyContent: "center" },
  link: { paddingVertical: spacing.md, textDecorationLine: "underline" },
});
