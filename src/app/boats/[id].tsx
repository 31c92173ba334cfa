export { BoatEditScreen as default } from "@/boats/components/BoatEditScreen";
