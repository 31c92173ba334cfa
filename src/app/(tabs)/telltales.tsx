export { TelltalesScreen as default } from "@/advice/components/TelltalesScreen";
