import { maybeCompleteAuthSession } from "expo-web-browser";
import { registerApp } from "@/shell/registerApp";
import { apiUrl } from "./apiUrl";
import { browserDeviceServices } from "./browserDeviceServices";

// The sign-in popup loads this page too, only to pass the redirect to its opener.
if (maybeCompleteAuthSession().type !== "success") {
  registerApp(apiUrl, browserDeviceServices);
}
