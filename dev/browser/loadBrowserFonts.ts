import { Asset } from "expo-asset";

/** Stands in for the fonts that app.json embeds in the native app. */
export function loadBrowserFonts(): void {
  const fonts = [
    ["Nunito", "500", require("@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf")],
    ["Nunito", "700", require("@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf")],
    ["Nunito", "800", require("@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf")],
    ["Andika", "400", require("@expo-google-fonts/andika/Andika_400Regular.ttf")],
  ];
  for (const [family, weight, assetId] of fonts) {
    const fontFace = new FontFace(family, `url("${Asset.fromModule(assetId).uri}")`, { weight });
    document.fonts.add(fontFace);
    void fontFace.load();
  }
}
