#!/usr/bin/env bash
# Writes assets/fonts/ from the @expo-google-fonts packages. Requires `pip install fonttools brotli`.
set -euo pipefail
cd "$(dirname "$0")/../.."

source_directory=node_modules/@expo-google-fonts
output_directory=assets/fonts

latin=U+20-7E,U+A0-FF,U+2009-2015,U+2018-201E,U+2022,U+2026,U+202F,U+20A8,U+20AC,U+20B9,U+2212
latin_extended=$latin,U+100-17F,U+218-21B,U+2BB-2BC,U+300-328,U+1E00-1E9E,U+2000-206F,U+20A0-20BF
latin_extended=$latin_extended,U+2116,U+2122,U+2190-2195,U+2248,U+2264-2265,U+2605,U+2713
devanagari=$latin,U+900-97F,U+200B-200F,U+25CC,U+A8E0-A8FF

# Arguments: source file, output file name, Unicode ranges, further pyftsubset options.
subset_font() {
  python3 -m fontTools.subset "$source_directory/$1" --output-file="$output_directory/$2" \
    --unicodes="$3" --no-hinting --name-IDs='*' "${@:4}"
}

for style in 400Regular 600SemiBold 700Bold; do
  weight=${style:0:3}
  inter=inter/$style/Inter_$style.ttf
  subset_font "$inter" "inter-$weight.ttf" "$latin_extended" --layout-features+=tnum,case
  [[ $weight == 600 ]] && continue

  sans=noto-sans-devanagari/$style/NotoSansDevanagari_$style.ttf
  nastaliq=noto-nastaliq-urdu/$style/NotoNastaliqUrdu_$style.ttf
  subset_font "$sans" "devanagari-$weight.ttf" "$devanagari" --layout-features='*'
  # Nastaliq is copied whole: a subset with all shaping features is larger than its source.
  cp "$source_directory/$nastaliq" "$output_directory/nastaliq-$weight.ttf"
  subset_font "$inter" "inter-$weight.woff2" "$latin" --layout-features+=tnum --flavor=woff2
  subset_font "$sans" "devanagari-$weight.woff2" "$devanagari" --layout-features='*' --flavor=woff2
done

# Only the letters of "हिन्दी", for the language switcher of the server's pages.
subset_font noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf language-name-hi.woff2 \
  U+926,U+928,U+939,U+93F,U+940,U+94D --layout-features='*' --flavor=woff2

python3 -m fontTools.ttLib.woff2 compress "$output_directory/nastaliq-400.ttf" -o "$output_directory/nastaliq-400.woff2"

cp "$source_directory/inter/LICENSE_FONT" "$output_directory/OFL-inter.txt"
cp "$source_directory/noto-sans-devanagari/LICENSE_FONT" "$output_directory/OFL-devanagari.txt"
cp "$source_directory/noto-nastaliq-urdu/LICENSE_FONT" "$output_directory/OFL-nastaliq.txt"
