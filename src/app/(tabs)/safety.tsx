export { SafetyScreen as default } from "@/advice/components/SafetyScreen";
