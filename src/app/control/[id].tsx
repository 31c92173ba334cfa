export { ControlSheet as default } from "@/advice/components/sheets/ControlSheet";
