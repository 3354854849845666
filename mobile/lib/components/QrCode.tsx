import { create } from "qrcode";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { radius } from "../colors";

/** The blank border that scanners need, in modules. */
const quiet = 4;

type Drawing = { path: string; side: number };

function draw(text: string): Drawing {
  // Packed data looks random, so a search for the best mask or mix of modes would take most of a code's turn for nothing.
  const content: Parameters<typeof create>[0] = /^[\dA-Z $%*+./:-]+$/.test(text)
    ? [{ data: text, mode: "alphanumeric" }]
    : text;
  const { size, data } = create(content, {
    errorCorrectionLevel: "M",
    maskPattern: 2,
  }).modules;
  let path = "";
  for (let y = 0; y < size; y++) {
    const row = data.subarray(y * size, (y + 1) * size).join("");
    for (const { 0: run, index } of row.matchAll(/1+/g))
      path += `M${index + quiet} ${y + quiet}h${run.length}v1h-${run.length}z`;
  }
  return { path, side: size + 2 * quiet };
}

function rememberDrawings(): (text: string) => Drawing {
  const drawn = new Map<string, Drawing>();
  return (text) => {
    const drawing = drawn.get(text) ?? draw(text);
    drawn.set(text, drawing);
    return drawing;
  };
}

/** Always black on white, which every scanner reads. It fills the width it is given. */
export function QrCode({
  text,
  label,
}: {
  text: string;
  label: string;
}): ReactNode {
  // Codes come round again, and working one out is slow.
  const [drawOnce] = useState(rememberDrawings);
  const { path, side } = drawOnce(text);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: "100%",
    aspectRatio: 1,
    borderRadius: radius.control,
    overflow: "hidden",
    backgroundColor: "#ffffff",
  },
});
