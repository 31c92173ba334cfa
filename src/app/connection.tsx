export { ConnectionScreen as default } from "@/instruments/components/ConnectionScreen";
