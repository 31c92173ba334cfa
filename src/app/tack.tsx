export { TackSheet as default } from "@/advice/components/sheets/TackSheet";
