import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { FieldFrame, type FieldFrameProps } from "@/components/form/FieldFrame";
import { brandColors, radii, sizes } from "@/constants/theme";
import type { FieldProps } from "@/hooks/useAppForm";
import { useTheme } from "@/hooks/useTheme";
import { getServices } from "@/services/registry";

const PAD_HEIGHT = 200;

interface SignatureFieldProps extends FieldFrameProps, FieldProps<string> {
  /** The form must not scroll while a finger is on the pad. */
  onDrawingChange: (isDrawing: boolean) => void;
}

/** `value` is a PNG data URL, or empty. */
export function SignatureField({
  value,
  onChange,
  onDrawingChange,
  ...frame
}: SignatureFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [clearCount, setClearCount] = useState(0);
  const services = getServices();

  function clearSignature(): void {
    setClearCount(clearCount + 1);
    onChange("");
  }

  return (
    <View>
      <FieldFrame {...frame}>
        <View style={[styles.pad, { borderColor: frame.error ? colors.error : colors.controlBorder }]}>
          <services.SignaturePad
            key={clearCount}
            onStrokeStart={() => onDrawingChange(true)}
            onStrokeEnd={() => onDrawingChange(false)}
            onChange={onChange}
          />
        </View>
      </FieldFrame>
      <Button
        variant="link"
        label={t("common.clear")}
        onPress={clearSignature}
        isDisabled={!value}
        style={styles.clear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: PAD_HEIGHT,
    overflow: "hidden",
    borderWidth: sizes.border,
    borderRadius: radii.input,
    backgroundColor: brandColors.white,
  },
  clear: { alignSelf: "flex-end" },
});
