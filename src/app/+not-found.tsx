export { GoHome as default } from "@/ui/GoHome";
