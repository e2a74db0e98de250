import type { ReactElement } from "react";

import type { Package } from "@/api/profile";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Inline, Stack } from "@/components/layout/Stack";
import { formatMoney } from "@/utils/money";

interface PackageCardProps {
  servicePackage: Package;
  onPress?: () => void;
}

export function PackageCard({ servicePackage, onPress }: PackageCardProps): ReactElement {
  const { title, price, currency, items } = servicePackage;
  return (
    <Card onPress={onPress}>
      <Inline>
        <Stack gap="none" isFlexible>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="cardTitle" isTabular>
            {formatMoney(price, currency)}
          </AppText>
        </Stack>
        {onPress && <Icon name="chevron-forward" color="secondary" />}
      </Inline>
      {items.map((item, index) => (
        <Inline key={index}>
          <Icon name="checkmark-circle" color="success" />
          <AppText color="secondary">{item}</AppText>
        </Inline>
      ))}
    </Card>
  );
}
