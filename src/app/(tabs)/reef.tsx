export { ReefScreen as default } from "@/advice/components/reef/ReefScreen";
