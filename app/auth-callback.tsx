export { RedirectBack as default } from "@/shell/RedirectBack";
