export { ScannerScreen as default } from "@/features/scanner/screens/ScannerScreen";
