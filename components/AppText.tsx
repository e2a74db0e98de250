import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import { type ColorName, scriptFonts, type TextVariant, typography } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { detectDirection, detectScript, type Script, splitScriptRuns } from "@/utils/text";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** `start` follows the layout. `script` follows the text's own direction, for paragraphs that a user wrote. */
  align?: "start" | "center" | "end" | "script";
  /** Gives every digit the same width, for money. */
  isTabular?: boolean;
}

const MAX_FONT_SCALE = 2;

function getFontStyle(variant: TextVariant, script: Script): TextStyle {
  const { size, weight } = typography[variant];
  const font = scriptFonts[script];
  const style = { fontFamily: font[weight], fontSize: size, lineHeight: Math.round(size * font.lineHeight) };
  if (font.overhang === 0) return style;

  // Nastaliq strokes reach past their line, and the padding keeps them from being clipped. Most of the tall
  // line is empty, above all its top, so negative margins return that space to the layout.
  const overhang = size * font.overhang;
  return {
    ...style,
    paddingHorizontal: overhang / 2,
    paddingTop: overhang,
    marginTop: -overhang * 2.5,
    marginBottom: -overhang / 2,
  };
}

function renderRuns(text: string, variant: TextVariant, baseScript: Script): ReactNode {
  return splitScriptRuns(text).map((run, index) =>
    run.script === baseScript || run.text.trim() === "" ? (
      run.text
    ) : (
      <Text key={index} style={{ fontFamily: scriptFonts[run.script][typography[variant].weight] }}>
        {run.text}
      </Text>
    ),
  );
}

/** All text goes through this component, which takes the font and direction from the text's script. */
export function AppText({
  variant = "body",
  color = "text",
  align = "start",
  isTabular,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const text = Children.toArray(children)
    .filter((child) => typeof child === "string")
    .join("");
  const script = detectScript(text);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        getFontStyle(variant, script),
        {
          color: colors[color],
          textAlign: align === "script" ? "auto" : align,
          writingDirection: detectDirection(text),
        },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    >
      {script === "latin"
        ? children
        : Children.map(children, (child) =>
            typeof child === "string" ? renderRuns(child, variant, script) : child,
          )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  tabular: { fontVariant: ["tabular-nums"] },
});
