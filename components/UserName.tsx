import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/layout/Stack";
import { type ColorName, type TextVariant, typography } from "@/constants/theme";

interface UserNameProps {
  user: { name: string; isIdVerified?: boolean; hasStudioBadge?: boolean };
  variant?: TextVariant;
  color?: ColorName;
  numberOfLines?: number;
}

/** A user's name with the verification badge. Use it wherever a user appears. */
export function UserName({ user, variant = "label", color, numberOfLines = 1 }: UserNameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline gap="xs">
      <AppText variant={variant} color={color} numberOfLines={numberOfLines}>
        {user.name || t("common.deletedUser")}
      </AppText>
      {(user.hasStudioBadge || user.isIdVerified) && (
        <Icon
          name={user.hasStudioBadge ? "shield-checkmark" : "checkmark-circle"}
          size={typography[variant].size}
          color={color === "white" || color === "cream" ? "gold" : "accent"}
          label={t(user.hasStudioBadge ? "common.verifiedStudio" : "common.idVerified")}
        />
      )}
    </Inline>
  );
}
