export { BoatsScreen as default } from "@/boats/components/BoatsScreen";
