import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/layout/Stack";
import { ProgressBar } from "@/components/ProgressBar";
import { spacing } from "@/constants/theme";

interface SummaryCardProps {
  status: string;
  title?: string;
  detail?: string;
  amount?: string;
  /** From 0 to 1. */
  progress?: number;
  /** Two short facts under the progress bar. */
  footer?: [start: string, end: string];
  onPress?: () => void;
  children?: ReactNode;
}

/** The emerald card at the top of a screen. */
export function SummaryCard({
  status,
  title,
  detail,
  amount,
  progress,
  footer,
  ...props
}: SummaryCardProps): ReactElement {
  return (
    <Card background="emerald" onPress={props.onPress} style={styles.card}>
      <Inline isSpread>
        <AppText variant="caption" color="gold">
          {status}
        </AppText>
        {props.onPress && <Icon name="chevron-forward" color="white" />}
      </Inline>
      {title ? (
        <AppText variant="cardTitle" color="white">
          {title}
        </AppText>
      ) : null}
      {detail ? <AppText color="cream">{detail}</AppText> : null}
      {amount ? (
        <AppText variant="amount" color="white" isTabular>
          {amount}
        </AppText>
      ) : null}
      {progress !== undefined && <ProgressBar fraction={progress} label={footer?.[0] ?? status} isOnBrand />}
      {footer && (
        <Inline isSpread isWrapping>
          <AppText color="cream">{footer[0]}</AppText>
          <AppText color="cream">{footer[1]}</AppText>
        </Inline>
      )}
      {props.children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.gutter } });
