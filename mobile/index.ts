import "./lib/device/startUp";
import "./entry/register";
