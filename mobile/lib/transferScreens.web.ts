import { lazy, type ComponentType, type LazyExoticComponent } from "react";

type Screens = typeof import("./transferScreens.ts");

// What two chunks share is loaded at start. One chunk for all of these keeps their libraries out of the launch.
function later<Props>(
  pick: (screens: Screens) => ComponentType<Props>,
): LazyExoticComponent<ComponentType<Props>> {
  return lazy(async () => ({
    default: pick(await import("./transferScreens.ts")),
  }));
}

export const ExportCard = later((screens) => screens.ExportCard);
export const HandoverHub = later((screens) => screens.HandoverHub);
export const ReceiveCodes = later((screens) => screens.ReceiveCodes);
export const SendCodes = later((screens) => screens.SendCodes);
export const PasteLineup = later((screens) => screens.PasteLineup);
export const EntryCode = later((screens) => screens.EntryCode);
