import type { ReactElement } from "react";

import type { Agreement } from "@/api/agreements";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Stack } from "@/components/layout/Stack";
import { listClauses } from "@/utils/agreements/lines";

export function AgreementText({ agreement }: { agreement: Agreement }): ReactElement {
  return (
    <Card>
      <Stack gap="lg">
        {listClauses(agreement).map(({ heading, text }, index) => (
          <Stack key={index} gap="xs">
            {heading && (
              <AppText role="heading" variant="label" align="script">
                {heading}
              </AppText>
            )}
            <AppText align="script">{text}</AppText>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
