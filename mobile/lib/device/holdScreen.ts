import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `held`, a stray thumb can't leave the screen: iOS's swipe is off, and Android's Back calls `onBack`. */
export function useHoldScreen(held: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!held) return;
    navigation.setOptions({ gestureEnabled: false });
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      if (!navigation.isFocused()) return false;
      back();
      return true;
    });
    return () => {
      listener.remove();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [held, navigation]);
}
