import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame, type FieldFrameProps } from "@/components/form/FieldFrame";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/layout/Stack";
import { STAR_VALUES } from "@/components/Rating";
import { Touchable } from "@/components/Touchable";
import { sizes } from "@/constants/theme";
import type { FieldProps } from "@/hooks/useAppForm";

export function StarsField({
  value,
  onChange,
  ...frame
}: FieldFrameProps & FieldProps<number | null>): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frame}>
      <Inline role="radiogroup" aria-label={frame.label}>
        {STAR_VALUES.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === value}
            aria-label={t("common.rating.stars", { count })}
            onPress={() => onChange(count)}
          >
            <Icon
              name={count <= (value ?? 0) ? "star" : "star-outline"}
              size={sizes.touchTarget}
              color="star"
            />
          </Touchable>
        ))}
      </Inline>
    </FieldFrame>
  );
}
