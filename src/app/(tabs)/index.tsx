export { TrimScreen as default } from "@/advice/components/trim/TrimScreen";
