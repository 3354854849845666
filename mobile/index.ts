import "./lib/device/startUp";
import "expo-router/entry";
