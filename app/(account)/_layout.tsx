export { AccountLayout as default } from "@/shell/AccountLayout";

export const unstable_settings = { anchor: "(tabs)" };
