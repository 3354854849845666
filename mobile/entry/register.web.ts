// Fast Refresh needs this before React, and the root component in a file of its own.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App, summaryRead } from "./App.web";

void summaryRead.then(() => registerRootComponent(App));
