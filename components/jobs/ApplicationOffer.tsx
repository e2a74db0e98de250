import type { ReactElement } from "react";

import type { Application } from "@/api/jobs";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Inline, Stack } from "@/components/layout/Stack";
import { formatMoney } from "@/utils/money";
import { joinParts } from "@/utils/text";

/** The note and the package that an applicant sent. */
export function ApplicationOffer({ application }: { application: Application }): ReactElement {
  const { note, package: offer } = application;
  return (
    <>
      {note !== "" && <AppText align="script">{note}</AppText>}
      {offer && (
        <Card background="screen">
          <Stack gap="xs">
            <Inline isSpread isWrapping>
              <AppText variant="label">{offer.title}</AppText>
              <AppText variant="label" isTabular>
                {formatMoney(offer.price, offer.currency)}
              </AppText>
            </Inline>
            {offer.items.length > 0 && (
              <AppText variant="secondary" color="secondary">
                {joinParts(...offer.items)}
              </AppText>
            )}
          </Stack>
        </Card>
      )}
    </>
  );
}
