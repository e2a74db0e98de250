/** Colours that are the same in both themes. */
export const brandColors = {
  emerald: "#1A3C34",
  gold: "#E8B930",
  cream: "#F0EAD6",
  white: "#FFFFFF",
  ink: "#0B0B0B",
  night: "#121212",
  scrim: "rgba(0, 0, 0, 0.6)",
  trackOnBrand: "rgba(255, 255, 255, 0.18)",
} as const;

export const lightColors = {
  screen: "#F2F2F7",
  card: "#FFFFFF",
  chip: "#E5E5EA",
  divider: "#E5E5EA",
  text: "#1A1A1A",
  secondary: "#666666",
  controlBorder: "#84848A",
  accent: "#7A5A00",
  star: "#B38600",
  rowIcon: "#1A3C34",
  success: "#1B6E37",
  warning: "#8F4E00",
  error: "#B8231A",
  info: "#0058C4",
  safetyBanner: "#FFF1D0",
  unreadRow: "#FBF6E8",
  ...brandColors,
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

export const darkColors: ThemeColors = {
  screen: "#121212",
  card: "#1E1E20",
  chip: "#2E2E31",
  divider: "#2E2E31",
  text: "#FFFFFF",
  secondary: "#A0A0A0",
  controlBorder: "#84848A",
  accent: "#E8B930",
  star: "#E8B930",
  rowIcon: "#E8B930",
  success: "#34C759",
  warning: "#FF9500",
  error: "#FF7B72",
  info: "#5CA9FF",
  safetyBanner: "#33260F",
  unreadRow: "#22201A",
  ...brandColors,
};

/** Backgrounds for initials. Cream text reaches WCAG AA on each. */
export const avatarColors = ["#1A3C34", "#7B2D3B", "#3A4A7C", "#6B4A1E", "#4F3566", "#1F5560"] as const;

/** Returns the 12% tint of a six-digit hex `color`. */
export function getTint(color: string): string {
  return `${color}1F`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, huge: 48 } as const;

export const radii = { tail: 6, tile: 10, input: 12, card: 18, full: 999 } as const;

export const sizes = {
  iconSmall: 14,
  icon: 20,
  iconLarge: 24,
  chip: 36,
  tile: 36,
  touchTarget: 44,
  dateTile: 48,
  control: 52,
  header: 52,
  row: 60,
  border: 1,
  focusBorder: 2,
} as const;

export const shadows = { floating: "0 4px 12px rgba(0, 0, 0, 0.22)" } as const;

export const pressedStyle = { opacity: 0.85, transform: [{ scale: 0.98 }] };
export const disabledOpacity = 0.45;

export const typography = {
  amount: { size: 32, weight: "bold" },
  tabTitle: { size: 28, weight: "bold" },
  cardTitle: { size: 22, weight: "bold" },
  price: { size: 17, weight: "bold" },
  heading: { size: 17, weight: "semibold" },
  label: { size: 15, weight: "semibold" },
  body: { size: 15, weight: "regular" },
  caption: { size: 13, weight: "semibold" },
  secondary: { size: 13, weight: "regular" },
  pill: { size: 12, weight: "semibold" },
} as const;

export type TextVariant = keyof typeof typography;

/** Font families and line metrics by script. Metrics are multiples of the font size. */
export const scriptFonts = {
  latin: { regular: "Inter-400", semibold: "Inter-600", bold: "Inter-700", lineHeight: 1.35, overhang: 0 },
  devanagari: {
    regular: "Devanagari-400",
    semibold: "Devanagari-700",
    bold: "Devanagari-700",
    lineHeight: 1.5,
    overhang: 0,
  },
  arabic: {
    regular: "Nastaliq-400",
    semibold: "Nastaliq-700",
    bold: "Nastaliq-700",
    lineHeight: 2.5,
    overhang: 0.3,
  },
} as const;
