import { appConfig } from "@/services/appConfig";
import { startCrashReporting } from "@/services/crashReporting";
import { phoneDeviceServices } from "@/services/device/phone/phoneDeviceServices";
import { registerApp } from "@/shell/registerApp";

startCrashReporting(appConfig.sentryDsn);
registerApp(appConfig.apiUrl, phoneDeviceServices);
