import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { QrCode } from "../../../components/QrCode";
import { useBreakpoint } from "../../../components/useBreakpoint";

const headerAndFooter = 160;

/** A QR code that fits between a screen's header and footer, since part of one can't be scanned. */
export function WholeCode(props: ComponentProps<typeof QrCode>): ReactNode {
  const maxWidth = useBreakpoint().height - headerAndFooter;
  return (
    <View style={{ width: "100%", maxWidth, alignSelf: "center" }}>
      <QrCode {...props} />
    </View>
  );
}
