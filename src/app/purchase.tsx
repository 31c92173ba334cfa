export { PurchaseScreen as default } from "@/pro/components/PurchaseScreen";
