import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { showToast } from "@/stores/toast";

/** Returns a form's `onSaved` that confirms with a toast and closes the screen. */
export function useCloseAfterSave(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return () => {
    showToast(t("common.saved"));
    navigation.goBack();
  };
}
