export { ReefStepsSheet as default } from "@/advice/components/sheets/ReefStepsSheet";
